import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_FONT_SCALE } from '../../constants/tokens';
import { isOvernight } from '../../domain/shiftTime';
import { formatOvernightEndLabel } from '../../formatters/calendarDay';
import { formatTime } from '../../formatters/time';
import { SecondaryText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { SHIFT_LABEL_HEIGHT, ShiftLabel } from './ShiftLabel';

const MAX_LABEL_COUNT = 2;

/** The part of a day cell under its number. `isCondensed` reduces every shift to a dot. */
export function DayShifts({ day, isCondensed }) {
  const { t } = useTranslation();
  const { pricedShifts, overnightEnd } = day;

  if (isCondensed || pricedShifts.length > MAX_LABEL_COUNT) {
    return (
      <View style={styles.dots}>
        {pricedShifts.map(({ shift, workplace }) => (
          <ColorDot key={shift.id} color={workplace.color} size={6} />
        ))}
      </View>
    );
  }
  if (pricedShifts.length === 0 && overnightEnd) {
    return (
      <SecondaryText
        variant="captionSmall"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.overnightEnd}
      >
        {formatOvernightEndLabel(overnightEnd, t)}
      </SecondaryText>
    );
  }
  return pricedShifts.map(({ shift, workplace, calendarLabel }) => (
    <ShiftLabel
      key={shift.id}
      text={calendarLabel || formatTime(shift.start, t)}
      color={workplace.color}
      isFilled={isOvernight(shift)}
    />
  ));
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 1,
    minHeight: SHIFT_LABEL_HEIGHT,
  },
  overnightEnd: { fontSize: 10, lineHeight: SHIFT_LABEL_HEIGHT },
});
