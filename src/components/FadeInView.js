import { useEffect } from 'react';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../constants/tokens';

/** Fades in on mount. `withTiming` skips the animation when the system reduces motion. */
export function FadeInView({ style, children }) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [opacity]);
  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}
