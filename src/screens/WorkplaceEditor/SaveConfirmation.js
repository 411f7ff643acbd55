import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../components/AppDialog';
import { hasEqualPaySchedule } from '../../domain/paySchedule';
import { hasEqualRate } from '../../domain/rateHistory';
import { RateChangeDialog } from './RateChangeDialog';

/** Confirms a changed pay schedule, then dates a changed rate; calls `onConfirm(workplace)`. */
export function SaveConfirmation({ workplace, storedWorkplace, shiftCount, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const [isScheduleConfirmed, setIsScheduleConfirmed] = useState(
    hasEqualPaySchedule(storedWorkplace, workplace),
  );

  function confirmSchedule() {
    if (hasEqualRate(storedWorkplace, workplace)) onConfirm(workplace);
    else setIsScheduleConfirmed(true);
  }

  if (isScheduleConfirmed)
    return (
      <RateChangeDialog
        workplace={workplace}
        previousRate={storedWorkplace}
        onConfirm={onConfirm}
        onDismiss={onDismiss}
      />
    );
  return (
    <AppDialog
      title={t('workplaceEditor.scheduleTitle')}
      message={t('workplaceEditor.scheduleMessage', { count: shiftCount })}
      onDismiss={onDismiss}
      actions={[{ label: t('workplaceEditor.scheduleConfirm'), onPress: confirmSchedule }]}
    />
  );
}
