import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/tokens';
import { AppText, SecondaryText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

/** A button that starts with a vertical bar of the literal `color`. `children` trail the texts. */
export function ColorBarRow({
  color,
  title,
  value,
  valueColor,
  description,
  note,
  style,
  children,
  ...touchableProps
}) {
  return (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      <View style={[styles.bar, { backgroundColor: color }]} />
      <View style={layoutStyles.fill}>
        <View style={layoutStyles.splitRow}>
          <AppText variant="titleSmall" style={layoutStyles.shrink}>
            {title}
          </AppText>
          {value ? (
            <AppText variant="titleSmall" color={valueColor} style={layoutStyles.trailing}>
              {value}
            </AppText>
          ) : null}
        </View>
        <SecondaryText>{description}</SecondaryText>
        {note ? (
          <AppText variant="bodySmall" numberOfLines={2}>
            {note}
          </AppText>
        ) : null}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  bar: { alignSelf: 'stretch', width: 4, borderRadius: RADIUS.pill },
});
