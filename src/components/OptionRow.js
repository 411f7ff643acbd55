import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/tokens';
import { AppIcon } from './AppIcon';
import { AppText, SecondaryText } from './AppText';
import { ColorDot } from './ColorDot';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

/**
 * A labelled control whose `role` is `radio` or `checkbox`. `color` adds a dot before the label.
 */
export function OptionRow({
  role,
  label,
  description,
  color,
  isChecked,
  disabled = false,
  onPress,
}) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      <AppIcon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'primary' : 'onSurfaceVariant'}
      />
      {color && <ColorDot color={color} size={10} />}
      <View style={layoutStyles.fill}>
        <AppText variant="bodyLarge">{label}</AppText>
        {description ? <SecondaryText>{description}</SecondaryText> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.5 },
});
