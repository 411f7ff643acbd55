import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/form/EditorScreen';
import { Notice } from '../../components/Notice';
import { BasicsCard } from '../../components/workplaceForm/BasicsCard';
import { PaydayPreviewCard } from '../../components/workplaceForm/PaydayPreviewCard';
import { PayScheduleCard } from '../../components/workplaceForm/PayScheduleCard';
import { PremiumsCard } from '../../components/workplaceForm/PremiumsCard';
import { useWorkplaceForm } from '../../components/workplaceForm/useWorkplaceForm';
import { hasEqualPaySchedule } from '../../domain/paySchedule';
import { getLatestRateStartDate, hasEqualRate } from '../../domain/rateHistory';
import { formatDate } from '../../formatters/date';
import { useToday } from '../../hooks/useClock';
import {
  useArchiveWorkplace,
  useDeleteWorkplace,
  useSaveWorkplace,
  useWorkplaces,
} from '../../hooks/useWorkplaces';
import { EarlierRatesCard } from './EarlierRatesCard';
import { RemovalCard } from './RemovalCard';
import { SaveConfirmation } from './SaveConfirmation';

export function WorkplaceForm({ title, initialWorkplace, usage, isStored }) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useWorkplaceForm(initialWorkplace);
  const saveMutation = useSaveWorkplace();
  const archiveMutation = useArchiveWorkplace();
  const deleteMutation = useDeleteWorkplace();
  const [unconfirmedWorkplace, setUnconfirmedWorkplace] = useState(null);
  // The Rate Editor writes `rateHistory` while this form is open, so the form's copy can be stale.
  const storedWorkplace =
    useWorkplaces().data?.find(({ id }) => id === initialWorkplace.id) ?? initialWorkplace;
  const { rateHistory } = storedWorkplace;

  function saveWorkplace(workplace) {
    setUnconfirmedWorkplace(null);
    saveMutation.mutate({ workplace });
  }

  function submitWorkplace(formWorkplace) {
    const workplace = { ...formWorkplace, rateHistory };
    const changesPay =
      !hasEqualPaySchedule(storedWorkplace, workplace) || !hasEqualRate(storedWorkplace, workplace);
    if (changesPay && usage.shiftCount > 0) setUnconfirmedWorkplace(workplace);
    else saveWorkplace(workplace);
  }

  return (
    <EditorScreen
      title={title}
      form={form}
      onSubmit={form.handleSubmit(submitWorkplace)}
      submitError={saveMutation.error}
      isComplete={saveMutation.isSuccess || archiveMutation.isSuccess || deleteMutation.isSuccess}
    >
      {rateHistory.length > 0 && (
        <Notice
          tone="primary"
          message={t('rate.latestNotice', {
            date: formatDate(getLatestRateStartDate(storedWorkplace), t, today),
          })}
        />
      )}
      <BasicsCard title={t('workplaceEditor.basics')} />
      <PayScheduleCard title={t('paySchedule.title')} />
      <PaydayPreviewCard />
      <PremiumsCard />
      {rateHistory.length > 0 && (
        <EarlierRatesCard workplace={storedWorkplace} onSave={saveWorkplace} />
      )}
      {isStored && (
        <RemovalCard
          workplace={initialWorkplace}
          usage={usage}
          onArchive={(deletesFutureShifts) =>
            archiveMutation.mutate({
              workplace: { ...storedWorkplace, archived: true },
              deletesFutureShifts,
            })
          }
          onUnarchive={form.handleSubmit((workplace) =>
            submitWorkplace({ ...workplace, archived: false }),
          )}
          onDelete={() => deleteMutation.mutate(initialWorkplace.id)}
        />
      )}
      {unconfirmedWorkplace && (
        <SaveConfirmation
          workplace={unconfirmedWorkplace}
          storedWorkplace={storedWorkplace}
          shiftCount={usage.shiftCount}
          onConfirm={saveWorkplace}
          onDismiss={() => setUnconfirmedWorkplace(null)}
        />
      )}
    </EditorScreen>
  );
}
