import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../components/AppDialog';
import { EditorScreen } from '../../components/form/EditorScreen';
import { BasicsCard } from '../../components/workplaceForm/BasicsCard';
import { PaydayPreviewCard } from '../../components/workplaceForm/PaydayPreviewCard';
import { PayScheduleCard } from '../../components/workplaceForm/PayScheduleCard';
import { PremiumsCard } from '../../components/workplaceForm/PremiumsCard';
import { useWorkplaceForm } from '../../components/workplaceForm/useWorkplaceForm';
import { hasEqualPaySchedule } from '../../domain/paySchedule';
import { useDeleteWorkplace, useSaveWorkplace } from '../../hooks/useWorkplaces';
import { RemovalCard } from './RemovalCard';

export function WorkplaceForm({ title, initialWorkplace, usage, isStored }) {
  const { t } = useTranslation();
  const form = useWorkplaceForm(initialWorkplace);
  const saveMutation = useSaveWorkplace();
  const deleteMutation = useDeleteWorkplace();
  const [unconfirmedRequest, setUnconfirmedRequest] = useState(null);

  /** Saves the form. Archiving and unarchiving also go through here, so no edit is lost. */
  function submitForm({ archived = initialWorkplace.archived, deletesFutureShifts = false } = {}) {
    form.handleSubmit((workplace) => {
      const request = { workplace: { ...workplace, archived }, deletesFutureShifts };
      const regroupsShifts =
        usage.shiftCount > 0 && !hasEqualPaySchedule(initialWorkplace, workplace);
      if (regroupsShifts) setUnconfirmedRequest(request);
      else saveMutation.mutate(request);
    })();
  }

  function confirmSchedule() {
    setUnconfirmedRequest(null);
    saveMutation.mutate(unconfirmedRequest);
  }

  return (
    <EditorScreen
      title={title}
      form={form}
      onSubmit={submitForm}
      submitError={saveMutation.error}
      isComplete={saveMutation.isSuccess || deleteMutation.isSuccess}
    >
      <BasicsCard title={t('workplaceEditor.basics')} />
      <PayScheduleCard title={t('paySchedule.title')} />
      <PaydayPreviewCard />
      <PremiumsCard />
      {isStored && (
        <RemovalCard
          workplace={initialWorkplace}
          usage={usage}
          onArchive={(deletesFutureShifts) => submitForm({ archived: true, deletesFutureShifts })}
          onUnarchive={() => submitForm({ archived: false })}
          onDelete={() => deleteMutation.mutate(initialWorkplace.id)}
        />
      )}
      {unconfirmedRequest && (
        <AppDialog
          title={t('workplaceEditor.scheduleTitle')}
          message={t('workplaceEditor.scheduleMessage', { count: usage.shiftCount })}
          onDismiss={() => setUnconfirmedRequest(null)}
          actions={[{ label: t('workplaceEditor.scheduleConfirm'), onPress: confirmSchedule }]}
        />
      )}
    </EditorScreen>
  );
}
