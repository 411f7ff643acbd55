import { StyleSheet, View } from 'react-native';
import { SecondaryText } from './AppText';
import { layoutStyles } from './layoutStyles';

export function ColorDot({ color, size = 8, style }) {
  return (
    <View
      style={[{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }, style]}
    />
  );
}

/** Secondary text after a dot of the literal `color`. */
export function DotLabel({ color, label, style }) {
  return (
    <View style={[styles.row, style]}>
      <ColorDot color={color} />
      <SecondaryText style={layoutStyles.shrink}>{label}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
});
