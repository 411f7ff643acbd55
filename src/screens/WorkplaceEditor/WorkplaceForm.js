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
import {
  useArchiveWorkplace,
  useDeleteWorkplace,
  useSaveWorkplace,
} from '../../hooks/useWorkplaces';
import { RemovalCard } from './RemovalCard';

export function WorkplaceForm({ title, initialWorkplace, usage, isStored }) {
  const { t } = useTranslation();
  const form = useWorkplaceForm(initialWorkplace);
  const saveMutation = useSaveWorkplace();
  const archiveMutation = useArchiveWorkplace();
  const deleteMutation = useDeleteWorkplace();
  const [unconfirmedRequest, setUnconfirmedRequest] = useState(null);

  function submitWorkplace(workplace) {
    const regroupsShifts =
      usage.shiftCount > 0 && !hasEqualPaySchedule(initialWorkplace, workplace);
    if (regroupsShifts) setUnconfirmedRequest({ workplace });
    else saveMutation.mutate({ workplace });
  }

  function confirmSchedule() {
    setUnconfirmedRequest(null);
    saveMutation.mutate(unconfirmedRequest);
  }

  return (
    <EditorScreen
      title={title}
      form={form}
      onSubmit={form.handleSubmit(submitWorkplace)}
      submitError={saveMutation.error}
      isComplete={saveMutation.isSuccess || archiveMutation.isSuccess || deleteMutation.isSuccess}
    >
      <BasicsCard title={t('workplaceEditor.basics')} />
      <PayScheduleCard title={t('paySchedule.title')} />
      <PaydayPreviewCard />
      <PremiumsCard />
      {isStored && (
        <RemovalCard
          workplace={initialWorkplace}
          usage={usage}
          onArchive={(deletesFutureShifts) =>
            archiveMutation.mutate({
              workplace: { ...initialWorkplace, archived: true },
              deletesFutureShifts,
            })
          }
          onUnarchive={form.handleSubmit((workplace) =>
            submitWorkplace({ ...workplace, archived: false }),
          )}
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
