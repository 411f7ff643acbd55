import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { SecondaryText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { LargeAmount } from '../../components/LargeAmount';
import { ListRow } from '../../components/ListRow';
import { Separator } from '../../components/Separator';
import { StackedBar } from '../../components/StackedBar';
import { ValueRow } from '../../components/ValueRow';
import { ICON_SIZE, SPACING, UNPAID_OPACITY } from '../../constants/tokens';
import { formatMonthDay } from '../../formatters/date';
import { formatYen } from '../../formatters/yen';

function getLimitColor({ remainingAmount, isNearLimit }) {
  if (remainingAmount < 0) return 'error';
  return isNearLimit ? 'tertiary' : 'primary';
}

function formatLimit({ limit, remainingAmount }, t) {
  if (limit === null) return t('year.setLimit');
  return t(remainingAmount < 0 ? 'year.overLimit' : 'year.underLimit', {
    amount: formatYen(Math.abs(remainingAmount)),
    limit: formatYen(limit),
  });
}

function formatRemainingHours({ remainingHours }, t) {
  return remainingHours
    .map(({ workplace, hours }) => t('year.hoursAt', { hours, name: workplace.name }))
    .join(remainingHours.length > 2 ? '\n' : t('year.hoursSeparator'));
}

export function IncomeCard({ income, onEdit }) {
  const { t } = useTranslation();
  const {
    year,
    total,
    paidAmount,
    unpaidAmount,
    otherIncome,
    remainingAmount,

    lastShiftDate,
  } = income;
  const color = getLimitColor(income);
  const editIcon = <AppIcon name="pencil-outline" size={ICON_SIZE.md} color="primary" />;

  return (
    <RowCard>
      <View style={styles.figures}>
        <View accessible role="summary">
          <SecondaryText>
            {lastShiftDate
              ? t('year.enteredThrough', {
                  date: formatMonthDay(lastShiftDate, t, `${year}-01-01`),
                })
              : t('payday.estimatedTotal')}
          </SecondaryText>
          <LargeAmount amount={total} />
        </View>
        {total > 0 && (
          <StackedBar
            segments={[
              { amount: paidAmount, color },
              { amount: unpaidAmount, color, opacity: UNPAID_OPACITY },
              { amount: remainingAmount, color: 'neutralContainer' },
            ]}
          />
        )}
        <ValueRow label={t('year.paid')} value={formatYen(paidAmount)} />
        <ValueRow label={t('year.unpaid')} value={formatYen(unpaidAmount)} />
      </View>
      <Separator />
      <ListRow
        title={formatLimit(income, t)}
        titleVariant="labelLarge"
        color={color}
        description={formatRemainingHours(income, t)}
        accessory={editIcon}
        onPress={onEdit}
      />
      <Separator />
      <ListRow
        title={t('year.otherIncome')}
        titleVariant="bodyMedium"
        value={formatYen(otherIncome)}
        accessory={editIcon}
        onPress={onEdit}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 6, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});
