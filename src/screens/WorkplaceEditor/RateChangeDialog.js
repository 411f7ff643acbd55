import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../components/AppDialog';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { Notice } from '../../components/Notice';
import { OptionRow } from '../../components/OptionRow';
import { Separator } from '../../components/Separator';
import {
  getLatestRateStartDate,
  isValidRateStartDate,
  listSuggestedRateStartDates,
  mergeEqualLatestRates,
  startRateOn,
} from '../../domain/rateHistory';
import { formatDate } from '../../formatters/date';
import { useToday } from '../../hooks/useClock';
import { useRepricedShiftDates } from '../../hooks/useWorkplaces';

const CORRECTION = 'correction';

/**
 * Asks from when the edited rate of `workplace` replaces `previousRate`; calls
 * `onConfirm(workplace)`.
 */
export function RateChangeDialog({ workplace, previousRate, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const today = useToday();
  // CORRECTION, a start date, or null before the user chooses.
  const [choice, setChoice] = useState(null);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const latestStartDate = getLatestRateStartDate(workplace);
  const isDateChoice = choice !== null && choice !== CORRECTION;
  const isInvalidDate = isDateChoice && !isValidRateStartDate(workplace, choice);
  const startDates = [
    ...new Set([
      ...listSuggestedRateStartDates(workplace, today),
      ...(isDateChoice && !isInvalidDate ? [choice] : []),
    ]),
  ];
  const { data: repricedDates } = useRepricedShiftDates(workplace);
  const correctionLabel =
    latestStartDate > today
      ? t('rate.correctUpcoming', { date: formatDate(latestStartDate, t, today) })
      : t('rate.correct');

  function renderOption(value, label, startDate) {
    const count = repricedDates?.filter((date) => date >= startDate).length;
    return (
      <OptionRow
        key={value}
        role="radio"
        label={label}
        description={count === undefined ? ' ' : t('rate.changedShifts', { count })}
        isChecked={choice === value}
        onPress={() => setChoice(value)}
      />
    );
  }

  function confirmChoice() {
    onConfirm(
      isDateChoice
        ? startRateOn(workplace, previousRate, choice)
        : mergeEqualLatestRates(workplace),
    );
  }

  return (
    <>
      <AppDialog
        title={t('rate.changeTitle')}
        message={t(choice === CORRECTION ? 'rate.correctMessage' : 'rate.changeMessage')}
        onDismiss={onDismiss}
        actions={[
          {
            label: t('common.save'),
            disabled: choice === null || isInvalidDate,
            onPress: confirmChoice,
          },
        ]}
      >
        {startDates.map((startDate) =>
          renderOption(
            startDate,
            t('rate.from', { date: formatDate(startDate, t, today) }),
            startDate,
          ),
        )}
        <OptionRow
          role="radio"
          label={t('rate.otherDate')}
          isChecked={isInvalidDate}
          onPress={() => setIsPickingDate(true)}
        />
        {isInvalidDate && (
          <Notice
            tone="error"
            message={t('rate.startTooEarly', { date: formatDate(latestStartDate, t, today) })}
          />
        )}
        <Separator />
        {renderOption(CORRECTION, correctionLabel, latestStartDate)}
        {workplace.wageType !== previousRate.wageType && (
          <Notice tone="primary" message={t('rate.clearsOverrides')} />
        )}
      </AppDialog>
      {isPickingDate && (
        <DateTimeDialog
          mode="date"
          title={t('rate.startDate')}
          value={today}
          onChange={setChoice}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
