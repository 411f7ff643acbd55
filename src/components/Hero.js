import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FIXED_COLORS, HERO_GRADIENTS } from '../constants/colors';
import { ICON_SIZE, MAX_FIXED_FONT_SCALE, RADIUS, SPACING } from '../constants/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

const COMPACT_WINDOW_WIDTH = 375;

/** A gradient card. `gradient` is a key of `HERO_GRADIENTS`; with `onPress` it is a button. */
export function Hero({ gradient, children, ...touchableProps }) {
  const Content = touchableProps.onPress ? Touchable : View;
  return (
    <LinearGradient
      colors={HERO_GRADIENTS[gradient]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.hero}
    >
      <Content style={styles.content} {...touchableProps}>
        {children}
      </Content>
    </LinearGradient>
  );
}

export function HeroFigure({ children }) {
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  return (
    <AppText
      variant={isCompact ? 'displaySmall' : 'displayLarge'}
      color="onHero"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}

export function HeroBadge({ icon, label }) {
  return (
    <View style={styles.badge}>
      {icon && <AppIcon name={icon} size={ICON_SIZE.sm} color="onHero" />}
      <AppText variant="labelLarge" color="onHero" style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: RADIUS.hero, overflow: 'hidden' },
  content: { padding: 20, gap: SPACING.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.heroBadge,
  },
});
