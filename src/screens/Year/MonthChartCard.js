import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DotLabel } from '../../components/ColorDot';
import { layoutStyles } from '../../components/layoutStyles';
import { MAX_FIXED_FONT_SCALE, SPACING, UNPAID_OPACITY } from '../../constants/tokens';
import { deduplicateById } from '../../domain/collections';
import { formatMonthName } from '../../formatters/date';

const MAX_BAR_HEIGHT = 120;

/** The chart is hidden from screen readers, because the month list states the same amounts. */
export function MonthChartCard({ months }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxAmount = Math.max(...months.map(({ amount }) => amount));
  const allSegments = months.flatMap(({ segments }) => segments);
  const workplaces = deduplicateById(allSegments.map(({ workplace }) => workplace));

  function renderSegment({ workplace, isPaid, amount }) {
    const style = {
      height: (amount / maxAmount) * MAX_BAR_HEIGHT,
      backgroundColor: workplace.color,
      opacity: isPaid ? 1 : UNPAID_OPACITY,
    };
    return <View key={`${workplace.id}/${isPaid}`} style={[styles.segment, style]} />;
  }

  return (
    <Card
      title={t('year.eachMonth')}
      accessory={
        allSegments.some(({ isPaid }) => !isPaid) && (
          <SecondaryText variant="caption">{t('year.unpaidLegend')}</SecondaryText>
        )
      }
      gap={SPACING.sm}
    >
      <View aria-hidden style={styles.chart}>
        {months.map(({ month, segments }, monthIndex) => (
          <View key={month} style={styles.column}>
            <SecondaryText
              variant="captionSmall"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              style={layoutStyles.centeredText}
            >
              {formatMonthName(monthIndex + 1, t, 'narrow')}
            </SecondaryText>
            {segments.length > 0 ? (
              segments.map(renderSegment)
            ) : (
              <View style={[styles.segment, { backgroundColor: colors.outlineVariant }]} />
            )}
          </View>
        ))}
      </View>
      <View style={[layoutStyles.wrappingRow, styles.legend]}>
        {workplaces.map(({ id, name, color }) => (
          <DotLabel key={id} color={color} label={name} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 5 },
  column: { flex: 1, flexDirection: 'column-reverse', gap: 2 },
  segment: { minHeight: 3, borderRadius: 3 },
  legend: { columnGap: SPACING.md },
});
