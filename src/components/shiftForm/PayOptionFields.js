import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { formatYen } from '../../formatters/yen';
import { TimeInput } from '../form/DateTimeField';
import { YenField } from '../form/NumberField';
import { useFormField } from '../form/useFormField';
import { IconAction } from '../IconAction';
import { layoutStyles } from '../layoutStyles';

/** The picker opens at `defaultTime` while the field is empty. */
export function BreakStartField({ defaultTime }) {
  const { t } = useTranslation();
  const { value, onChange, errorMessage, containerRef } = useFormField('breakStart', [
    'breakStart',
  ]);
  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <TimeInput
          label={t('payOptions.breakStart')}
          icon="coffee-outline"
          value={value ?? defaultTime}
          text={value ?? t('payOptions.breakStartUnset')}
          helpText={t('payOptions.breakStartHelp')}
          errorMessage={errorMessage}
          containerRef={containerRef}
          onChange={onChange}
        />
      </View>
      {value !== null && (
        <IconAction
          icon="close"
          label={t('payOptions.clearBreakStart')}
          onPress={() => onChange(null)}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

export function WageOverrideField({ rate }) {
  const { t } = useTranslation();
  return (
    <YenField
      name="wageOverride"
      label={t(`payOptions.wageOverride.${rate.wageType}`)}
      helpText={t('payOptions.wageOverrideHelp', { wage: formatYen(rate.wage) })}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  clearButton: { marginTop: SPACING.sm, marginRight: -SPACING.sm },
});
