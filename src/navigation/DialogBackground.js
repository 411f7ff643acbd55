import { View } from 'react-native';
import { layoutStyles } from '../components/layoutStyles';
import { useInteractionStore } from '../stores/interactionStore';

/** Hides `children` from screen readers while a dialog is open, which Paper does only on iOS. */
export function DialogBackground({ children }) {
  const hasOpenDialog = useInteractionStore((state) => state.dialogDismissers.length > 0);
  return (
    <View aria-hidden={hasOpenDialog} collapsable={false} style={layoutStyles.fill}>
      {children}
    </View>
  );
}
