import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_FIXED_FONT_SCALE, RADIUS, SPACING } from '../../constants/tokens';
import { END_OF_MONTH } from '../../domain/date';
import { formatDayOfMonth } from '../../formatters/date';
import { AppDialog } from '../AppDialog';
import { AppText } from '../AppText';
import { PickerInput } from '../form/PickerInput';
import { useFormField } from '../form/useFormField';
import { layoutStyles } from '../layoutStyles';
import { Touchable } from '../Touchable';

// Day 31 is not offered: it always equals the end of the month.
const ALL_DAYS = [...Array.from({ length: 30 }, (_, index) => index + 1), END_OF_MONTH];

function DayOption({ day, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = formatDayOfMonth(day, t);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        layoutStyles.weekColumn,
        styles.cell,
        day === END_OF_MONTH && styles.wideCell,
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText
        variant={isSelected ? 'titleSmall' : 'bodyLarge'}
        color={isSelected ? 'onPrimary' : 'onSurface'}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {day === END_OF_MONTH ? label : day}
      </AppText>
    </Touchable>
  );
}

/**
 * Selects a day from a grid. With `maxDay`, later days and the end of the month are not offered.
 */
export function DayOfMonthField({ name, dependentFields, label, maxDay }) {
  const { t } = useTranslation();
  const { value, onChange, errorMessage, containerRef } = useFormField(name, dependentFields);

  function renderDialog(closeDialog) {
    function selectDay(day) {
      closeDialog();
      onChange(day);
    }

    return (
      <AppDialog title={label} onDismiss={closeDialog}>
        <View role="radiogroup" style={styles.grid}>
          {ALL_DAYS.slice(0, maxDay).map((day) => (
            <DayOption
              key={day}
              day={day}
              isSelected={day === value}
              onPress={() => selectDay(day)}
            />
          ))}
        </View>
      </AppDialog>
    );
  }

  return (
    <PickerInput
      label={label}
      text={formatDayOfMonth(value, t)}
      hasDropdownIcon
      errorMessage={errorMessage}
      containerRef={containerRef}
      renderDialog={renderDialog}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.md },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  wideCell: { flexGrow: 1 },
});
