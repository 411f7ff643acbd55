import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/tokens';
import { formatDateRange, formatMonthDay } from '../../formatters/date';
import { formatPayslipDifference } from '../../formatters/payslip';
import { joinDetails } from '../../formatters/text';
import { formatYen } from '../../formatters/yen';

function getRowProps({ payslip, workplace, estimate, isStored }, paymentDate, t) {
  const isBelowEstimate = payslip.totalAmount < estimate.total;
  const subject = joinDetails(workplace.name, formatDateRange(payslip, t));
  if (!isStored)
    return {
      icon: 'file-document-plus-outline',
      color: 'primary',
      title: t('payslip.add'),
      description: subject,
    };
  if (payslip.paymentDate !== paymentDate) {
    return {
      icon: 'file-document-outline',
      title: t('payslip.paidOnOtherDate', { date: formatMonthDay(payslip.paymentDate, t) }),
      description: subject,
    };
  }
  return {
    icon: isBelowEstimate ? 'file-document-alert-outline' : 'file-document-check-outline',
    iconColor: isBelowEstimate ? 'tertiary' : 'secondary',
    title: t('payslip.amount', { amount: formatYen(payslip.totalAmount) }),
    description: `${formatPayslipDifference(payslip.totalAmount, estimate.total, t)}\n${subject}`,
  };
}

export function PayslipCard({ payslipEntries, paymentDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard style={styles.card}>
      {payslipEntries.map((entry) => (
        <ListRow
          key={entry.payslip.id}
          titleVariant="titleSmall"
          onPress={() => navigation.navigate('PayslipEditor', entry)}
          {...getRowProps(entry, paymentDate, t)}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
});
