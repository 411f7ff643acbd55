import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateTimeField';
import { EditorScreen } from '../../components/form/EditorScreen';
import { useRecordForm } from '../../components/form/useRecordForm';
import { IconAction } from '../../components/IconAction';
import {
  BreakField,
  TimeRangeFields,
  WorkplaceField,
} from '../../components/shiftForm/PresetFields';
import {
  parsePresetFormValues,
  toPresetFormValues,
} from '../../components/shiftForm/presetFormValues';
import { TwoColumnGrid } from '../../components/TwoColumnGrid';
import { shiftSchema } from '../../domain/schemas/shift';
import { useDeleteShifts, useSaveShift } from '../../hooks/useShifts';
import { EstimateCard, EstimateSummary } from './Estimate';
import { OverlapNotice } from './OverlapNotice';
import { ShiftOptionsCard } from './ShiftOptionsCard';

function isConflictError(error) {
  return error?.code === 'shiftConflict';
}

export function ShiftForm({ initialShift, isStored, workplaces }) {
  const { t } = useTranslation();
  const saveMutation = useSaveShift();
  const deleteMutation = useDeleteShifts();
  const form = useRecordForm({
    schema: shiftSchema,
    toRecord: parsePresetFormValues,
    defaultValues: { ...initialShift, ...toPresetFormValues(initialShift) },
  });

  function handleSaveError(error) {
    if (isConflictError(error))
      form.setError('start', { message: 'shiftConflict' }, { shouldFocus: true });
  }

  return (
    <EditorScreen
      title={t(isStored ? 'shiftEditor.editTitle' : 'shiftEditor.newTitle')}
      rightAction={
        isStored && (
          <IconAction
            icon="trash-can-outline"
            color="error"
            label={t('shiftEditor.delete')}
            onPress={() => deleteMutation.mutate([initialShift])}
          />
        )
      }
      form={form}
      onSubmit={form.handleSubmit((shift) =>
        saveMutation.mutate(shift, { onError: handleSaveError }),
      )}
      submitError={isConflictError(saveMutation.error) ? null : saveMutation.error}
      isComplete={saveMutation.isSuccess || deleteMutation.isSuccess}
      notice={<OverlapNotice workplaces={workplaces} />}
      summary={<EstimateSummary workplaces={workplaces} />}
    >
      <Card>
        <WorkplaceField workplaces={workplaces} />
        <TwoColumnGrid minColumnWidth={140}>
          <DateField name="date" label={t('shift.date')} />
          <BreakField />
        </TwoColumnGrid>
        <TimeRangeFields />
      </Card>
      <ShiftOptionsCard workplaces={workplaces} />
      <EstimateCard workplaces={workplaces} />
    </EditorScreen>
  );
}
