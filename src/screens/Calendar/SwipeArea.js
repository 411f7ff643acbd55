import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../constants/tokens';

const MIN_SWIPE_DISTANCE = 56;
const DRAG_TRANSLATION_RATIO = 0.3;

/** Calls `onSwipe(1)` on a swipe to the left and `onSwipe(-1)` on one to the right. */
export function SwipeArea({ onSwipe, children }) {
  const translationX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translationX.get() }] }));

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    // A vertical drag must fail the gesture, so that the enclosing view can scroll.
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onUpdate((event) => translationX.set(event.translationX * DRAG_TRANSLATION_RATIO))
    .onEnd((event, isComplete) => {
      translationX.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      if (!isComplete || Math.abs(event.translationX) < MIN_SWIPE_DISTANCE) return;
      // Deferred, so that a child's press from the same release cannot override the swipe.
      requestAnimationFrame(() => onSwipe(-Math.sign(event.translationX)));
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={dragStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
