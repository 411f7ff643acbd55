import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FieldOutline } from '../../components/form/PickerInput';
import { IconAction } from '../../components/IconAction';
import { FIELD_HEIGHT } from '../../constants/tokens';
import { FONT_FAMILY } from '../../constants/typography';
import { parseNumberInput } from '../../domain/numberInput';

/** A stepper whose `value` is the text as typed. */
export function CycleCountInput({ value, hasError, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cycleCount = Math.floor(parseNumberInput(value)) || 0;

  return (
    <FieldOutline label={t('rotationApply.cycleCount')} hasError={hasError}>
      <View style={styles.stepper}>
        <IconAction
          icon="minus"
          label={t('rotationApply.fewerCycles')}
          disabled={cycleCount <= 1}
          onPress={() => onChange(String(cycleCount - 1))}
        />
        <TextInput
          aria-label={t('rotationApply.cycleCountInput')}
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          style={[styles.input, { color: colors.onSurface }]}
        />
        <IconAction
          icon="plus"
          label={t('rotationApply.moreCycles')}
          onPress={() => onChange(String(cycleCount + 1))}
        />
      </View>
    </FieldOutline>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', minHeight: FIELD_HEIGHT - 2 },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    textAlign: 'center',
  },
});
