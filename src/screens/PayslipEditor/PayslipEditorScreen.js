import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DeleteAction } from '../../components/DeleteAction';
import { DateField } from '../../components/form/DateTimeField';
import { EditorScreen } from '../../components/form/EditorScreen';
import { YenField } from '../../components/form/NumberField';
import { useRecordForm } from '../../components/form/useRecordForm';
import { ValueRow } from '../../components/ValueRow';
import { SPACING } from '../../constants/tokens';
import { parseNumberInput } from '../../domain/numberInput';
import { incomeSchema } from '../../domain/schemas/fields';
import { payslipSchema } from '../../domain/schemas/payslip';
import { formatDateRange } from '../../formatters/date';
import { formatPayslipDifference } from '../../formatters/payslip';
import { formatYen } from '../../formatters/yen';
import { useDeletePayslip, useSavePayslip } from '../../hooks/usePayday';

function parseFormValues(values) {
  return {
    ...values,
    totalAmount: parseNumberInput(values.totalAmount),
    transportAmount: parseNumberInput(values.transportAmount, 0),
  };
}

function DifferenceSummary({ estimatedAmount }) {
  const { t } = useTranslation();
  const totalAmount = parseNumberInput(useWatch({ name: 'totalAmount' }));
  if (!incomeSchema.safeParse(totalAmount).success) return null;
  return (
    <AppText variant="labelLarge">
      {formatPayslipDifference(totalAmount, estimatedAmount, t)}
    </AppText>
  );
}

/** The route parameters are a payslip entry of `loadPaydayDetail`. */
export function PayslipEditorScreen({ route }) {
  const { t } = useTranslation();
  const { payslip, workplace, estimate, isStored } = route.params;
  const saveMutation = useSavePayslip();
  const deleteMutation = useDeletePayslip();
  const form = useRecordForm({
    schema: payslipSchema,
    toRecord: parseFormValues,
    defaultValues: {
      ...payslip,
      totalAmount: String(payslip.totalAmount ?? ''),
      transportAmount: String(payslip.transportAmount ?? estimate.transport),
    },
  });

  const deleteAction = (
    <DeleteAction
      label={t('payslip.delete')}
      title={t('payslip.deleteTitle')}
      message={t('payslip.deleteMessage')}
      onConfirm={() => deleteMutation.mutate(payslip.id)}
    />
  );

  return (
    <EditorScreen
      title={t('payslip.title')}
      rightAction={isStored && deleteAction}
      form={form}
      onSubmit={form.handleSubmit((validPayslip) => saveMutation.mutate(validPayslip))}
      submitError={saveMutation.error}
      isComplete={saveMutation.isSuccess || deleteMutation.isSuccess}
      summary={<DifferenceSummary estimatedAmount={estimate.total} />}
    >
      <Card title={workplace.name} gap={SPACING.xs}>
        <ValueRow label={t('payslip.period')} value={formatDateRange(payslip, t)} />

        <ValueRow
          label={t('payslip.estimate')}
          value={formatYen(estimate.total)}
          valueVariant="labelLarge"
        />
      </Card>
      <Card>
        <YenField
          name="totalAmount"
          label={t('payslip.totalAmount')}
          helpText={t('payslip.totalAmountHelp')}
        />
        <YenField
          name="transportAmount"
          label={t('payslip.transportAmount')}
          helpText={t('payslip.transportAmountHelp')}
        />
        <DateField name="paymentDate" label={t('payslip.paymentDate')} />
      </Card>
    </EditorScreen>
  );
}
