import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ColorDot } from '../../components/ColorDot';
import { Hero, HeroBadge, HeroFigure } from '../../components/Hero';
import { layoutStyles } from '../../components/layoutStyles';
import { FIXED_COLORS } from '../../constants/colors';
import { countDaysBetween } from '../../domain/date';
import { isOvernight } from '../../domain/shiftTime';
import { formatDate, formatRelativeDay } from '../../formatters/date';
import { joinDetails } from '../../formatters/text';
import { formatCountdown, formatTimeRange } from '../../formatters/time';
import { playHaptic } from '../../hooks/feedback';

export function NextShiftCard({ pricedShift, today, minutesUntilStart, onOpen }) {
  const { t } = useTranslation();
  const { shift, workplace } = pricedShift;
  const isTodayOrTomorrow = countDaysBetween(today, shift.date) <= 1;

  function handleLongPress() {
    playHaptic();
    onOpen();
  }

  return (
    <Hero
      gradient="shift"
      accessibilityHint={t('shift.openHint')}
      onPress={onOpen}
      onLongPress={handleLongPress}
    >
      <View style={layoutStyles.splitRow}>
        <AppText variant="labelLarge" color="onHero">
          {t('home.nextShift')}
        </AppText>
        <HeroBadge icon="timer-outline" label={formatCountdown(minutesUntilStart, t)} />
      </View>
      <View>
        <AppText variant="bodyLarge" color="onHero">
          {joinDetails(
            isTodayOrTomorrow && formatRelativeDay(shift.date, t, today),
            formatDate(shift.date, t, today),
          )}
        </AppText>
        <HeroFigure>{formatTimeRange(shift, t)}</HeroFigure>
      </View>
      <View style={[layoutStyles.splitRow, styles.footer]}>
        <View style={[layoutStyles.row, layoutStyles.shrink]}>
          <ColorDot color={workplace.color} size={16} style={styles.workplaceDot} />
          <AppText variant="titleSmall" color="onHero" style={layoutStyles.shrink}>
            {workplace.name}
          </AppText>
        </View>
        {isOvernight(shift) && <HeroBadge icon="weather-night" label={t('shift.overnight')} />}
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  footer: { rowGap: 6 },
  workplaceDot: { borderWidth: 2, borderColor: FIXED_COLORS.onHero },
});
