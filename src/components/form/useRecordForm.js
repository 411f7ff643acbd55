import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

/** A form that converts its values with `toRecord` and validates the result with `schema`. */
export function useRecordForm({ schema, toRecord = (values) => values, defaultValues }) {
  return useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: standardSchemaResolver(z.preprocess(toRecord, schema)),
  });
}

/** Changes several fields as the user would: the form becomes dirty and they are validated. */
export function setFormValues(form, values) {
  for (const [name, value] of Object.entries(values))
    form.setValue(name, value, { shouldDirty: true });
  form.trigger(Object.keys(values));
}
