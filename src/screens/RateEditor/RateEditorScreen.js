import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DeleteAction } from '../../components/DeleteAction';
import { DateField } from '../../components/form/DateTimeField';
import { EditorScreen } from '../../components/form/EditorScreen';
import { useRecordForm } from '../../components/form/useRecordForm';
import { PremiumsCard } from '../../components/workplaceForm/PremiumsCard';
import {
  parseRateFormValues,
  toRateFormValues,
} from '../../components/workplaceForm/useWorkplaceForm';
import { WageFields } from '../../components/workplaceForm/WageFields';
import { createEarlierRateSchema } from '../../domain/schemas/workplace';
import { formatWage } from '../../formatters/workplace';
import { useDeleteEarlierRate, useSaveWorkplace } from '../../hooks/useWorkplaces';

/** Route parameters: the stored `workplace` and the `rateIndex` into its `rateHistory`. */
export function RateEditorScreen({ route }) {
  const { t } = useTranslation();
  const { workplace, rateIndex } = route.params;
  const initialRate = workplace.rateHistory[rateIndex];
  const followingRate = workplace.rateHistory[rateIndex + 1] ?? workplace;
  const saveMutation = useSaveWorkplace();
  const deleteMutation = useDeleteEarlierRate();
  const form = useRecordForm({
    schema: createEarlierRateSchema(workplace.rateHistory, rateIndex),
    toRecord: (values) => parseRateFormValues(values, initialRate),
    defaultValues: toRateFormValues(initialRate),
  });

  function saveRate(editedRate) {
    const rateHistory = workplace.rateHistory.map((rate, index) =>
      index === rateIndex ? editedRate : rate,
    );
    saveMutation.mutate({ workplace: { ...workplace, rateHistory } });
  }

  function deleteRate() {
    const rateHistory = workplace.rateHistory.filter((rate, index) => index !== rateIndex);
    deleteMutation.mutate({ workplace: { ...workplace, rateHistory } });
  }

  return (
    <EditorScreen
      title={t('rate.editTitle')}
      rightAction={
        <DeleteAction
          label={t('rate.delete')}
          title={t('rate.deleteTitle')}
          message={t('rate.deleteMessage', { wage: formatWage(followingRate, t) })}
          onConfirm={deleteRate}
        />
      }
      form={form}
      onSubmit={form.handleSubmit(saveRate)}
      submitError={saveMutation.error}
      isComplete={saveMutation.isSuccess || deleteMutation.isSuccess}
    >
      <Card title={workplace.name}>
        <DateField
          name="endDate"
          label={t('rate.endDate')}
          helpText={t('rate.endDateHelp', { wage: formatWage(followingRate, t) })}
        />
        <WageFields />
      </Card>
      <PremiumsCard />
    </EditorScreen>
  );
}
