import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText, SecondaryText } from '../AppText';

/** Shows `errorMessage`, or else `helpText`, under a control. */
export function FieldContainer({ containerRef, errorMessage, helpText, children }) {
  useAnnouncement(errorMessage);
  return (
    <View ref={containerRef} collapsable={false}>
      {children}
      {errorMessage ? (
        <AppText
          variant="caption"
          color="error"
          role="alert"

          style={styles.message}
        >
          {errorMessage}
        </AppText>
      ) : null}
      {helpText && !errorMessage ? (
        <SecondaryText variant="caption" style={styles.message}>
          {helpText}
        </SecondaryText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
