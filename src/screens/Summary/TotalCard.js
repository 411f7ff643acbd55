import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LargeAmount } from '../../components/LargeAmount';
import { PayPartLegend } from '../../components/PayPartLegend';
import { PayBar } from '../../components/StackedBar';
import { ValueRow } from '../../components/ValueRow';
import { SPACING } from '../../constants/tokens';
import { ALLOWANCE_PARTS } from '../../domain/payTotals';
import { formatYen } from '../../formatters/yen';

export function TotalCard({ totals }) {
  const { t } = useTranslation();
  return (
    <Card gap={SPACING.sm}>
      <View accessible role="summary">
        <SecondaryText>{t('payday.estimatedTotal')}</SecondaryText>
        <LargeAmount amount={totals.total} />
      </View>
      <PayBar totals={totals} />
      <View style={styles.rows}>
        <ValueRow variant="labelLarge" label={t('pay.parts.base')} value={formatYen(totals.base)} />
        <ValueRow
          variant="labelLarge"
          label={t('pay.allowances')}
          value={formatYen(totals.total - totals.base)}
        />
        <PayPartLegend parts={ALLOWANCE_PARTS} totals={totals} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs, marginTop: SPACING.xs },
});
