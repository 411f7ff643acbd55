import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/tokens';
import { AppIcon } from './AppIcon';
import { AppText, SecondaryText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

/**
 * An icon row inside a card; with `onPress` it is a button. `accessory` replaces the trailing
 * chevron, and `color` is the theme colour of the icon and the title.
 */
export function ListRow({
  icon,
  title,
  titleVariant = 'bodyLarge',
  description,
  value,
  color,
  iconColor = color,
  accessory,
  ...touchableProps
}) {
  const Container = touchableProps.onPress ? Touchable : View;
  const defaultAccessory = touchableProps.onPress ? <AppIcon name="chevron-right" /> : null;

  return (
    <Container
      accessible
      style={[layoutStyles.fullCardWidth, styles.row, touchableProps.disabled && styles.disabled]}
      {...touchableProps}
    >
      {icon && <AppIcon name={icon} color={iconColor} />}
      <View style={layoutStyles.fill}>
        <AppText variant={titleVariant} color={color}>
          {title}
        </AppText>
        {description ? <SecondaryText>{description}</SecondaryText> : null}
      </View>
      {value ? (
        <SecondaryText variant="bodyMedium" style={styles.value}>
          {value}
        </SecondaryText>
      ) : null}
      {accessory === undefined ? defaultAccessory : accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
  disabled: { opacity: 0.4 },
});
