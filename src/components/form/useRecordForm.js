import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

/** A form that converts its values with `toRecord` and validates the result with `schema`. */
export function useRecordForm({ schema, toRecord, defaultValues }) {
  return useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: standardSchemaResolver(z.preprocess(toRecord, schema)),
  });
}
