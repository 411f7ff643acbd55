import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateInput } from '../../components/form/DateTimeField';
import { SelectInput } from '../../components/form/SelectField';
import { toWorkplaceOption } from '../../components/shiftForm/PresetFields';
import { TwoColumnGrid } from '../../components/TwoColumnGrid';
import { SPACING } from '../../constants/tokens';
import { formatDate, formatDateRange } from '../../formatters/date';
import { joinDetails } from '../../formatters/text';
import { useToday } from '../../hooks/useClock';

function CustomRangeFields({ range, onChange }) {
  const { t } = useTranslation();
  return (
    <TwoColumnGrid>
      <DateInput
        label={t('export.startDate')}
        value={range.startDate}
        onChange={(startDate) => onChange({ ...range, startDate })}
      />
      <DateInput
        label={t('export.endDate')}
        value={range.endDate}
        errorMessage={range.endDate < range.startDate && t('validation.dateOrder')}
        onChange={(endDate) => onChange({ ...range, endDate })}
      />
    </TwoColumnGrid>
  );
}

/** `exportOptions` is the result of `useExportOptions`. */
export function SelectionFields({ exportOptions, initialSelection, workplaces, workRange }) {
  const { t } = useTranslation();
  const today = useToday();
  const { options, updateOptions, rangeNames, statements } = exportOptions;

  function formatRangeName(rangeName) {
    if (rangeName !== 'initial') return t(`export.ranges.${rangeName}`);
    return t(initialSelection.isByPaymentDate ? 'export.paidRange' : 'summary.worked', {
      range: formatDateRange(initialSelection.range, t, today),
    });
  }

  function toStatementOption({ key, workplace, period }) {
    return {
      value: key,
      label: joinDetails(formatDateRange(period, t, today), workplace.name),
      description: t('summary.payday', { date: formatDate(period.paymentDate, t, today) }),
      color: workplace.color,
    };
  }

  return (
    <View style={styles.fields}>
      {workplaces.length > 1 && (
        <SelectInput
          label={t('shift.workplace')}
          options={[
            {
              value: null,
              label: t('summary.allWorkplaces'),
              disabled: options.rangeName === 'payPeriod',
            },
            ...workplaces.map(toWorkplaceOption),
          ]}
          value={options.workplaceId}
          onChange={(workplaceId) => updateOptions({ workplaceId })}
        />
      )}
      <SelectInput
        label={t('export.range')}
        icon="calendar-range"
        options={rangeNames.map((value) => ({ value, label: formatRangeName(value) }))}
        value={options.rangeName}
        onChange={(rangeName) => updateOptions({ rangeName, customRange: workRange })}
      />
      {options.rangeName === 'payPeriod' && (
        <SelectInput
          label={t('export.payPeriod')}
          options={statements.map(toStatementOption)}
          value={options.statementKey}
          onChange={(statementKey) => updateOptions({ statementKey })}
        />
      )}
      {options.rangeName === 'custom' && (
        <CustomRangeFields
          range={options.customRange}
          onChange={(customRange) => updateOptions({ customRange })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, marginTop: SPACING.sm, marginBottom: SPACING.md },
});
