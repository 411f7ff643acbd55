import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

/** A non-interactive label. `tone` is described in `constants/colors.js`. */
export function Tag({ label, tone, icon }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tone}Container`] }]}>
      {icon && <AppIcon name={icon} size={14} color={tone} />}
      <AppText variant="labelMedium" color={tone} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
  },
});
