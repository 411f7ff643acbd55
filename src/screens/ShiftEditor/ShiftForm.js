import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/form/EditorScreen';
import { setFormValues, useRecordForm } from '../../components/form/useRecordForm';
import { IconAction } from '../../components/IconAction';
import {
  parsePresetFormValues,
  toPresetFormValues,
} from '../../components/shiftForm/presetFormValues';
import { shiftSchema } from '../../domain/schemas/shift';
import { resolveTemplateId } from '../../domain/template';
import { formatDate } from '../../formatters/date';
import { useDeleteShifts, useSaveShift } from '../../hooks/useShifts';
import { showSnackbar } from '../../stores/snackbarStore';
import { EstimateSummary } from './Estimate';
import { OverlapNotice } from './OverlapNotice';
import { setShiftDate } from './setShiftDate';
import { ShiftActionsCard } from './ShiftActionsCard';
import { ShiftFields } from './ShiftFields';

/** `draft` is the result of `loadShiftDraft`. */
export function ShiftForm({ draft, isStoredInitially, workplaces, templates }) {
  const { t } = useTranslation();
  const { shift: initialShift, recentShifts, duplicateId } = draft;
  const [isStored, setIsStored] = useState(isStoredInitially);
  const saveMutation = useSaveShift();
  const deleteMutation = useDeleteShifts();
  const form = useRecordForm({
    schema: shiftSchema,
    toRecord: parsePresetFormValues,
    defaultValues: { ...initialShift, ...toPresetFormValues(initialShift) },
  });

  // `OverlapNotice` explains a conflict.
  const submitError = saveMutation.error?.code === 'shiftConflict' ? null : saveMutation.error;

  function submitShift(shift) {
    const templateId = resolveTemplateId(shift, initialShift, templates);
    saveMutation.mutate({ ...shift, templateId });
  }

  /** Turns the form into a new shift on `date`, which leaves the stored shift unchanged. */
  function duplicateShift(date) {
    setIsStored(false);
    setFormValues(form, { id: duplicateId, isHoliday: false });
    setShiftDate(form, workplaces, date);
    showSnackbar(t('shiftEditor.duplicated', { date: formatDate(date, t) }));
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
      onSubmit={form.handleSubmit(submitShift)}
      submitError={submitError}
      isComplete={saveMutation.isSuccess || deleteMutation.isSuccess}
      notice={<OverlapNotice workplaces={workplaces} />}
      summary={<EstimateSummary workplaces={workplaces} />}
    >
      <ShiftFields workplaces={workplaces} templates={templates} recentShifts={recentShifts} />
      <ShiftActionsCard workplaces={workplaces} onDuplicate={isStored && duplicateShift} />
    </EditorScreen>
  );
}
