import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../constants/tokens';
import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

/** An icon-only button. `label` is its accessible name. */
export function IconAction({ icon, label, color = 'onSurface', disabled = false, onPress, style }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <AppIcon name={icon} color={disabled ? 'onSurfaceDisabled' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
