import { StyleSheet, View } from 'react-native';
import { useInteractionStore } from '../stores/interactionStore';

/** Covers the whole app, dialogs included, during `suppressDoubleTap`. */
export function TapSuppressor() {
  const isSuppressingTaps = useInteractionStore((state) => state.isSuppressingTaps);
  return isSuppressingTaps ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
