import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText, SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { TwoColumnGrid } from '../../components/TwoColumnGrid';
import { ICON_SIZE, SPACING } from '../../constants/tokens';
import { formatDuration } from '../../formatters/time';

function StatisticTile({ icon, color, label, value }) {
  return (
    <Card style={styles.tile}>
      <View accessible aria-label={`${label}: ${value}`}>
        <AppText variant="titleLarge" color={color}>
          {value}
        </AppText>
        <View style={styles.label}>
          <AppIcon name={icon} size={ICON_SIZE.sm} color={color} />
          <SecondaryText style={layoutStyles.shrink}>{label}</SecondaryText>
        </View>
      </View>
    </Card>
  );
}

export function StatisticTiles({ totals }) {
  const { t } = useTranslation();
  return (
    <TwoColumnGrid columnGap={SPACING.sm}>
      <StatisticTile
        icon="clock-outline"
        color="primary"
        label={t('summary.hours')}
        value={formatDuration(totals.paidMin, t)}
      />
      <StatisticTile
        icon="calendar-check-outline"
        color="primary"
        label={t('summary.shifts')}
        value={t('summary.shiftCount', { shiftCount: totals.shiftCount })}
      />
      <StatisticTile
        icon="weather-night"
        color="night"
        label={t('summary.nightHours')}
        value={formatDuration(totals.nightMin, t)}
      />
      <StatisticTile
        icon="timer-plus-outline"
        color="tertiary"
        label={t('summary.overtimeHours')}
        value={formatDuration(totals.overtimeMin, t)}
      />
    </TwoColumnGrid>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: 10, paddingRight: SPACING.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
