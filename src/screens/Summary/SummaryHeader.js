import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { PeriodBanner } from '../../components/PeriodBanner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/tokens';
import { getMonth } from '../../domain/date';
import { formatDate, formatDateRange, formatMonth } from '../../formatters/date';
import { useToday } from '../../hooks/useClock';
import { NoShiftsCard } from './NoShiftsCard';
import { StatisticTiles } from './StatisticTiles';
import { TotalCard } from './TotalCard';

const MODES = ['payPeriod', 'calendarMonth'];

function formatBanner({ kind, range }, t, today) {
  if (kind === 'payPeriod') {
    return {
      title: formatDateRange(range, t, today),
      subtitle: t('summary.payday', { date: formatDate(range.paymentDate, t, today) }),
    };
  }
  const month = formatMonth(getMonth(range.startDate), t);
  if (kind === 'paymentMonth')
    return { title: t('summary.paidIn', { month }), subtitle: t('summary.allWorkplaces') };
  return { title: month, subtitle: t('summary.worked', { range: formatDateRange(range, t) }) };
}

/** Returns the `loadSummary` parameters that show the month of `summary` for another workplace. */
function getMonthPosition({ kind, range }, today) {
  if (kind === 'calendarMonth') return { cursorDate: range.startDate };
  const paymentMonth = getMonth(range.paymentDate ?? range.startDate);
  return { paidFromDate: paymentMonth === getMonth(today) ? null : `${paymentMonth}-01` };
}

export function SummaryHeader({ summary, mode, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const { workplaces, workplaceId, previousDate, nextDate, totals } = summary;

  function createStep(label, cursorDate) {
    return { label, disabled: cursorDate === null, onPress: () => onChange({ cursorDate }) };
  }

  return (
    <View style={styles.header}>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`summary.modes.${value}`) }))}
        value={mode}
        onChange={(value) => onChange({ mode: value })}
      />
      {workplaces.length > 1 && (
        <ChipRow>
          {[{ id: null, name: t('common.all') }, ...workplaces].map(({ id, name, color }) => (
            <Chip
              key={String(id)}
              label={name}
              color={color}
              isSelected={id === workplaceId}
              onPress={() => onChange({ workplaceId: id, ...getMonthPosition(summary, today) })}
            />
          ))}
        </ChipRow>
      )}
      <PeriodBanner
        {...formatBanner(summary, t, today)}
        previous={createStep(t('summary.previous'), previousDate)}
        next={createStep(t('summary.next'), nextDate)}
      />
      {totals.shiftCount > 0 ? (
        <>
          <TotalCard totals={totals} />
          <StatisticTiles totals={totals} />
        </>
      ) : (
        <NoShiftsCard summary={summary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
