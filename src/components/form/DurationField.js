import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SecondaryText } from '../AppText';
import { TwoColumnGrid } from '../TwoColumnGrid';
import { FieldContainer } from './FieldContainer';
import { NumberInput } from './NumberField';
import { useFormField } from './useFormField';

const UNITS = ['hours', 'minutes'];

/** A field that holds `{ hours, minutes }` as typed; `parseDurationInput` converts it. */
export function DurationField({ name, label, helpText }) {
  const { t } = useTranslation();
  const { value, onChange, onBlur, errorMessage, containerRef } = useFormField(name);
  return (
    <FieldContainer containerRef={containerRef} errorMessage={errorMessage} helpText={helpText}>
      <SecondaryText style={styles.label}>{label}</SecondaryText>
      <TwoColumnGrid>
        {UNITS.map((unit) => (
          <NumberInput
            key={unit}
            aria-label={`${label} (${t(`time.units.${unit}`)})`}
            unit={value[unit] === '' ? undefined : t(`time.units.${unit}`)}
            // Paper hides the unit of an empty input but reserves its width.
            placeholder={t(`time.units.${unit}`)}
            value={value[unit]}
            error={Boolean(errorMessage)}
            onChange={(text) => onChange({ ...value, [unit]: text })}
            onBlur={onBlur}
          />
        ))}
      </TwoColumnGrid>
    </FieldContainer>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 6 },
});
