import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddPeriodShiftButton } from '../../components/AddPeriodShiftButton';
import { AppText, SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ColorDot } from '../../components/ColorDot';
import { layoutStyles } from '../../components/layoutStyles';
import { PayPartLegend } from '../../components/PayPartLegend';
import { PayBar } from '../../components/StackedBar';
import { SPACING } from '../../constants/tokens';
import { PAY_PARTS } from '../../domain/payTotals';
import { formatDateRange } from '../../formatters/date';
import { joinDetails } from '../../formatters/text';
import { formatDuration } from '../../formatters/time';
import { formatYen } from '../../formatters/yen';

export function StatementCard({ statement }) {
  const { t } = useTranslation();
  const { workplace, period, totals } = statement;
  const hasShifts = totals.shiftCount > 0;
  const shiftSummary = hasShifts
    ? joinDetails(t('shift.count', { count: totals.shiftCount }), formatDuration(totals.paidMin, t))
    : t('payday.noShifts');

  return (
    <Card gap={SPACING.sm} style={[styles.card, hasShifts && styles.aboveShifts]}>
      <View accessible>
        <View style={layoutStyles.splitRow}>
          <View style={[layoutStyles.row, layoutStyles.shrink]}>
            <ColorDot color={workplace.color} size={12} />
            <AppText variant="titleMedium" style={layoutStyles.shrink}>
              {workplace.name}
            </AppText>
          </View>
          <AppText variant="titleMedium" style={layoutStyles.trailing}>
            {formatYen(totals.total)}
          </AppText>
        </View>
        <SecondaryText>{joinDetails(formatDateRange(period, t), shiftSummary)}</SecondaryText>
      </View>
      <PayBar totals={totals} />
      {hasShifts && <PayPartLegend parts={PAY_PARTS} totals={totals} />}
      {!workplace.archived && (
        <AddPeriodShiftButton
          statement={statement}
          variant={hasShifts ? 'text' : 'tonal'}
          style={hasShifts && styles.textButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  textButton: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  aboveShifts: { marginBottom: SPACING.md },
});
