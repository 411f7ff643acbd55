import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/tokens';
import { PeriodStepper } from './PeriodStepper';

/** A `PeriodStepper` on its own tinted surface. */
export function PeriodBanner(stepperProps) {
  const { colors } = useTheme();
  const style = {
    backgroundColor: colors.primaryContainer,
    borderRadius: RADIUS.card,
    padding: SPACING.xs,
  };
  return (
    <PeriodStepper
      color="onPrimaryContainer"
      titleVariant="titleMedium"
      style={style}
      {...stepperProps}
    />
  );
}
