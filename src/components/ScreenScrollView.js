import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants/tokens';
import { FadeInView } from './FadeInView';
import { FLOATING_ACTION_CLEARANCE } from './FloatingAction';
import { layoutStyles } from './layoutStyles';

/**
 * A scrolling column of cards. `hasBottomClearance` lets the last card scroll above a floating
 * button or snackbar.
 */
export function ScreenScrollView({ ref, hasBottomClearance = false, children }) {
  return (
    <ScrollView ref={ref} contentContainerStyle={styles.container}>
      <FadeInView
        style={[
          layoutStyles.listContent,
          styles.content,
          hasBottomClearance && styles.floatingActionClearance,
        ]}
      >
        {children}
      </FadeInView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md },
  floatingActionClearance: { paddingBottom: FLOATING_ACTION_CLEARANCE },
});
