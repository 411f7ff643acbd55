import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAY_RULES, PAYDAY_ADJUSTMENTS } from '../../domain/schemas/workplace';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { SegmentedField } from '../form/SegmentedField';
import { useFormField } from '../form/useFormField';
import { layoutStyles } from '../layoutStyles';
import { PayRuleFields } from './PayRuleFields';

export function PayScheduleCard({ title }) {
  const { t } = useTranslation();
  const { value: selectedPayRule, onChange } = useFormField('payRule');
  return (
    <Card title={title}>
      <View role="radiogroup" style={[layoutStyles.wrappingRow, styles.payRules]}>
        {PAY_RULES.map((payRule) => (
          <Chip
            key={payRule}
            label={t(`paySchedule.payRules.${payRule}`)}
            isSelected={payRule === selectedPayRule}
            onPress={() => onChange(payRule)}
            style={styles.payRule}
          />
        ))}
      </View>
      <PayRuleFields payRule={selectedPayRule} />
      <SegmentedField
        name="paydayAdjustment"
        label={t('paySchedule.paydayAdjustment')}
        options={PAYDAY_ADJUSTMENTS.map((value) => ({
          value,
          label: t(`paySchedule.adjustments.${value}`),
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  payRules: { alignItems: 'stretch', marginVertical: -5 },
  payRule: { flexGrow: 1, flexBasis: '40%' },
});
