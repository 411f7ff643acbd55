import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/tokens';
import { AppIcon } from './AppIcon';

function IconCircle({ icon, size, color, backgroundColor, style }) {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }, style]}>
      <AppIcon name={icon} size={size * 0.52} color={color} />
    </View>
  );
}

/** `icon` on a disc. `hasBadges` adds the moon and the yen coin of the app icon. */
export function Illustration({ icon, size, hasBadges = false }) {
  const { colors } = useTheme();
  const badgeStyle = [styles.badge, { borderColor: colors.background }];
  return (
    <View aria-hidden>
      <IconCircle
        icon={icon}
        size={size}
        color="primary"
        backgroundColor={colors.primaryContainer}
      />
      {hasBadges && (
        <>
          <IconCircle
            icon="weather-night"
            size={size * 0.28}
            color="surface"
            backgroundColor={colors.night}
            style={[badgeStyle, styles.moon]}
          />
          <IconCircle
            icon="currency-jpy"
            size={size * 0.34}
            color="onSecondary"
            backgroundColor={colors.secondary}
            style={[badgeStyle, styles.coin]}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  badge: { position: 'absolute', borderWidth: 4 },
  moon: { top: '3%', left: '-2%' },
  coin: { bottom: '4%', right: '-2%' },
});
