import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText, SecondaryText } from '../../components/AppText';
import { RADIUS, SPACING } from '../../constants/tokens';

const STEP_NUMBERS = [1, 2];

export function StepHeading({ step, title, message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.heading}>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { step, stepCount: STEP_NUMBERS.length })}
        style={styles.progress}
      >
        {STEP_NUMBERS.map((stepNumber) => (
          <View
            key={stepNumber}
            style={[
              styles.segment,
              { backgroundColor: stepNumber <= step ? colors.primary : colors.primaryContainer },
            ]}
          />
        ))}
      </View>
      <AppText variant="headlineLarge" role="heading">
        {title}
      </AppText>
      <SecondaryText variant="bodyLarge">{message}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.xs },
  progress: { flexDirection: 'row', gap: 6, marginBottom: SPACING.lg },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill },
});
