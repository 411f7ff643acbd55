import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_FIXED_FONT_SCALE, RADIUS, SPACING } from '../../constants/tokens';
import { isOvernight } from '../../domain/shiftTime';
import { formatTime } from '../../formatters/time';
import { SecondaryText } from '../AppText';
import { layoutStyles } from '../layoutStyles';
import { Touchable } from '../Touchable';
import { ShiftLabel } from './ShiftLabel';

function RotationDayLabel({ templateEntry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!templateEntry)
    return <ShiftLabel text={t('rotation.off')} color={colors.neutral} hasDot={false} />;
  const { template, workplace } = templateEntry;
  return (
    <ShiftLabel
      text={template.calendarLabel || formatTime(template.start, t)}
      color={workplace.color}
      isFilled={isOvernight(template)}
    />
  );
}

/** A rotation's `days`, seven to a row. With `onPressDay(dayIndex)`, each is a numbered button. */
export function RotationGrid({ days, templateEntries, onPressDay }) {
  const { t } = useTranslation();

  function renderDay(templateId, dayIndex) {
    const templateEntry = templateEntries.find(({ template }) => template.id === templateId);
    if (!onPressDay) {
      return (
        <View key={dayIndex} style={[layoutStyles.weekColumn, styles.cell]}>
          <RotationDayLabel templateEntry={templateEntry} />
        </View>
      );
    }
    const name = templateEntry?.template.name ?? t('rotation.off');
    return (
      <Touchable
        key={dayIndex}
        aria-label={`${t('rotation.dayNumber', { number: dayIndex + 1 })}: ${name}`}
        onPress={() => onPressDay(dayIndex)}
        style={[layoutStyles.weekColumn, styles.cell]}
      >
        <SecondaryText variant="caption" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {dayIndex + 1}
        </SecondaryText>
        <RotationDayLabel templateEntry={templateEntry} />
      </Touchable>
    );
  }

  return <View style={styles.grid}>{days.map(renderDay)}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { alignItems: 'center', gap: 2, padding: 2, borderRadius: RADIUS.tag },
});
