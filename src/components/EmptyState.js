import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import { AppButton } from './AppButton';
import { AppText, SecondaryText } from './AppText';
import { Illustration } from './Illustration';
import { layoutStyles } from './layoutStyles';

const COMPACT_ILLUSTRATION_SIZE = 64;
const MAX_ILLUSTRATION_SIZE = 168;

/**
 * `action` holds the `AppButton` props of the main button. `isCompact` sizes the state for a card.
 */
export function EmptyState({
  icon,
  hasBadges,
  title,
  message,
  action,
  isCompact = false,
  children,
}) {
  const { height } = useWindowDimensions();
  const illustrationSize = isCompact
    ? COMPACT_ILLUSTRATION_SIZE
    : Math.min(MAX_ILLUSTRATION_SIZE, height / 5);

  return (
    <View style={isCompact ? styles.compactContainer : styles.container}>
      <Illustration icon={icon} size={illustrationSize} hasBadges={hasBadges} />
      <View style={styles.texts}>
        <AppText
          variant={isCompact ? 'titleMedium' : 'headlineSmall'}
          role="heading"
          style={layoutStyles.centeredText}
        >
          {title}
        </AppText>
        {message ? (
          <SecondaryText
            variant={isCompact ? 'bodyMedium' : 'bodyLarge'}
            style={layoutStyles.centeredText}
          >
            {message}
          </SecondaryText>
        ) : null}
      </View>
      {action && (
        <View style={styles.actions}>
          <AppButton variant={isCompact ? 'tonal' : 'contained'} icon="plus" {...action} />
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  compactContainer: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { alignSelf: 'stretch', gap: 6 },
  actions: { alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
});
