import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText, SecondaryText } from '../../components/AppText';
import { CardHeader } from '../../components/Card';
import { DotLabel } from '../../components/ColorDot';
import { LargeAmount } from '../../components/LargeAmount';
import { layoutStyles } from '../../components/layoutStyles';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/tokens';
import { formatDate, formatDateRange, formatRelativeDay } from '../../formatters/date';
import { joinDetails } from '../../formatters/text';
import { formatYen } from '../../formatters/yen';
import { useToday } from '../../hooks/useClock';

function StatementLine({ statement, showsAmount }) {
  const { t } = useTranslation();
  const { workplace, period, totals } = statement;
  return (
    <View style={layoutStyles.row}>
      <DotLabel
        color={workplace.color}
        label={joinDetails(
          workplace.name,
          formatDateRange(period, t),
          totals.shiftCount > 0 && t('shift.count', { count: totals.shiftCount }),
        )}
        style={layoutStyles.fill}
      />
      {showsAmount && <AppText variant="bodySmall">{formatYen(totals.total)}</AppText>}
    </View>
  );
}

/** A payday with its large figure and one line per statement. */
export function PaydaySection({ title, payday, onPress }) {
  const { t } = useTranslation();
  const today = useToday();
  const { paymentDate, statements, totals } = payday;
  const hasShifts = totals.shiftCount > 0;
  const dateLabel = joinDetails(
    formatDate(paymentDate, t, today),
    formatRelativeDay(paymentDate, t, today),
  );

  return (
    <Touchable onPress={onPress} style={[layoutStyles.fullCardWidth, styles.section]}>
      <CardHeader title={title} accessory={<Tag tone="secondary" label={dateLabel} />} />
      <View style={layoutStyles.row}>
        {hasShifts ? (
          <View style={[layoutStyles.wrappingRow, styles.amount]}>
            <LargeAmount amount={totals.total} />
            <SecondaryText variant="caption">{t('pay.beforeDeductions')}</SecondaryText>
          </View>
        ) : (
          <AppText variant="bodyLarge" style={styles.noShifts}>
            {t('payday.noShifts')}
          </AppText>
        )}
        <AppIcon name="chevron-right" />
      </View>
      {statements.map((statement) => (
        <StatementLine
          key={statement.key}
          statement={statement}
          showsAmount={hasShifts && statements.length > 1}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  amount: { flex: 1, alignItems: 'baseline' },
  noShifts: { flex: 1, paddingVertical: SPACING.xs },
});
