import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../components/layoutStyles';
import { useInteractionStore } from '../stores/interactionStore';

/** Applies `suppressDoubleTap`, and hides the screens behind a dialog, which Paper does only on iOS. */
export function InteractionGuard({ children }) {
  const { openDialogCount, isSuppressingTaps } = useInteractionStore();
  return (
    <View aria-hidden={openDialogCount > 0} collapsable={false} style={layoutStyles.fill}>
      {children}
      {isSuppressingTaps && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
