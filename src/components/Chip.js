import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ICON_SIZE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { layoutStyles } from './layoutStyles';

const TOUCH_PADDING = 5;

function ChipMarker({ isSelected, icon, color }) {
  if (isSelected) return <AppIcon name="check" size={ICON_SIZE.sm} color="onPrimaryContainer" />;
  if (icon) return <AppIcon name={icon} size={ICON_SIZE.sm} color={color} />;
  return color ? <ColorDot color={color} /> : null;
}

/** A radio when `isSelected` is given, else a button. `color` tints `icon`, or draws a dot. */
export function Chip({ label, isSelected, icon, color, style, ...pressableProps }) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      style={({ pressed }) => [
        styles.touchTarget,
        (pressed || pressableProps.disabled) && styles.dimmed,
        style,
      ]}
      {...pressableProps}
    >
      <View style={[styles.chip, colorStyle]}>
        <ChipMarker isSelected={isSelected} icon={icon} color={color} />
        <AppText
          variant={isSelected ? 'labelLarge' : 'bodyMedium'}
          color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
          numberOfLines={2}
          style={layoutStyles.shrink}
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

/** One line of chips that scrolls to the edges of its screen or card. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 248,
    paddingVertical: TOUCH_PADDING,
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.5 },
  chip: {
    minHeight: MIN_TOUCH_SIZE - 2 * TOUCH_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  row: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
