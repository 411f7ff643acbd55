import { pickFields } from '../../domain/collections';
import { parseNumberInput } from '../../domain/numberInput';
import { workplaceSchema } from '../../domain/schemas/workplace';
import { useRecordForm } from '../form/useRecordForm';
import { parseRateFormValues, toRateFormValues } from './rateFormValues';

export function useWorkplaceForm(workplace) {
  return useRecordForm({
    schema: workplaceSchema,
    defaultValues: {
      ...toRateFormValues(workplace),
      dailyPayDelayDays: String(workplace.dailyPayDelayDays),
    },
    toRecord: (values) => ({
      ...parseRateFormValues(values, workplace),
      ...(values.payRule !== 'semimonthly' &&
        pickFields(workplace, ['semiClosing1', 'semiClosing2'])),
      dailyPayDelayDays:
        values.payRule === 'daily'
          ? parseNumberInput(values.dailyPayDelayDays, 0)
          : workplace.dailyPayDelayDays,
    }),
  });
}
