import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateTimeField';
import { EditorScreen } from '../../components/form/EditorScreen';
import { useRecordForm } from '../../components/form/useRecordForm';
import { IconAction } from '../../components/IconAction';
import { PremiumsCard } from '../../components/workplaceForm/PremiumsCard';
import { RepricingDialog } from '../../components/workplaceForm/RepricingDialog';
import {
  parseRateFormValues,
  toRateFormValues,
} from '../../components/workplaceForm/rateFormValues';
import { WageFields } from '../../components/workplaceForm/WageFields';
import { replaceAtIndex } from '../../domain/collections';
import { createEarlierRateSchema } from '../../domain/schemas/workplace';
import { formatWage } from '../../formatters/workplace';
import { useSaveWorkplace } from '../../hooks/useWorkplaces';

/** Route parameters: the stored `workplace` and the `rateIndex` into its `rateHistory`. */
export function RateEditorScreen({ route }) {
  const { t } = useTranslation();
  const { workplace, rateIndex } = route.params;
  const initialRate = workplace.rateHistory[rateIndex];
  const followingRate = workplace.rateHistory[rateIndex + 1] ?? workplace;
  const saveMutation = useSaveWorkplace();
  const [confirmation, setConfirmation] = useState(null);
  const form = useRecordForm({
    schema: createEarlierRateSchema(workplace.rateHistory, rateIndex),
    toRecord: (values) => parseRateFormValues(values, initialRate),
    defaultValues: toRateFormValues(initialRate),
  });

  function requestEdit(editedRate) {
    const rateHistory = replaceAtIndex(workplace.rateHistory, rateIndex, editedRate);
    setConfirmation({
      title: t('rate.editConfirmTitle'),
      workplace: { ...workplace, rateHistory },
    });
  }

  function requestDeletion() {
    const rateHistory = workplace.rateHistory.filter((rate, index) => index !== rateIndex);
    setConfirmation({
      title: t('rate.deleteTitle'),
      message: t('rate.deleteMessage', { wage: formatWage(followingRate, t) }),
      confirmLabel: t('common.delete'),
      workplace: { ...workplace, rateHistory },
    });
  }

  return (
    <EditorScreen
      title={t('rate.editTitle')}
      rightAction={
        <IconAction
          icon="trash-can-outline"
          color="error"
          label={t('rate.delete')}
          onPress={requestDeletion}
        />
      }
      form={form}
      onSubmit={form.handleSubmit(requestEdit)}
      submitError={saveMutation.error}
      isComplete={saveMutation.isSuccess}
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
      {confirmation && (
        <RepricingDialog
          {...confirmation}
          onConfirm={(editedWorkplace) => saveMutation.mutate({ workplace: editedWorkplace })}
          onClose={() => setConfirmation(null)}
        />
      )}
    </EditorScreen>
  );
}
