import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../constants/tokens';

/** A pressable area with press feedback, the `button` role and the minimum touch height. */
export function Touchable({ style, children, ...touchableProps }) {
  return (
    <TouchableRipple role="button" borderless style={[styles.touchable, style]} {...touchableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { minHeight: MIN_TOUCH_SIZE },
});
