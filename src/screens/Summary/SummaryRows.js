import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { ColorBarRow } from '../../components/ColorBarRow';
import { DotLabel } from '../../components/ColorDot';
import { DatedShiftRow } from '../../components/DatedShiftRow';
import { layoutStyles } from '../../components/layoutStyles';
import { ICON_SIZE, SPACING } from '../../constants/tokens';
import { isOvernight } from '../../domain/shiftTime';
import { formatDate, formatDateRange } from '../../formatters/date';
import { joinDetails } from '../../formatters/text';
import { formatDuration, formatTimeRange } from '../../formatters/time';
import { formatYen } from '../../formatters/yen';

export const StatementRow = memo(function StatementRow({ statement, showsAmount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workplace, period, totals } = statement;
  return (
    <ColorBarRow
      color={workplace.color}
      title={t('summary.payday', { date: formatDate(period.paymentDate, t) })}
      value={showsAmount && totals.shiftCount > 0 && formatYen(totals.total)}
      valueColor="secondary"
      description={joinDetails(workplace.name, formatDateRange(period, t))}
      onPress={() => navigation.navigate('Payday', { paymentDate: period.paymentDate })}
      style={[layoutStyles.fullCardWidth, styles.statement]}
    >
      <AppIcon name="chevron-right" />
    </ColorBarRow>
  );
});

export const ShiftRow = memo(function ShiftRow({ pricedShift, showsMonth }) {
  const { t } = useTranslation();
  const { shift, workplace, pay } = pricedShift;
  return (
    <DatedShiftRow shift={shift} showsMonth={showsMonth}>
      <View style={layoutStyles.splitRow}>
        <View style={styles.times}>
          <AppText variant="titleSmall" style={layoutStyles.shrink}>
            {formatTimeRange(shift, t)}
          </AppText>
          {isOvernight(shift) && <AppIcon name="weather-night" size={ICON_SIZE.sm} color="night" />}
        </View>
        <AppText variant="titleSmall" style={layoutStyles.trailing}>
          {formatYen(pay.total)}
        </AppText>
      </View>
      <DotLabel
        color={workplace.color}
        label={joinDetails(workplace.name, formatDuration(pay.paidMin, t))}
      />
    </DatedShiftRow>
  );
});

const styles = StyleSheet.create({
  statement: { paddingVertical: SPACING.md, paddingRight: SPACING.sm },
  times: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
});
