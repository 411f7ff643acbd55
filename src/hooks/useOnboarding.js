import { completeOnboarding } from '../services/onboardingService';
import { playHaptic } from './feedback';
import { useActionMutation, useServiceMutation } from './useServiceMutation';

export function useCompleteOnboarding() {
  return useServiceMutation(completeOnboarding, { onSuccess: playHaptic });
}

export function useSkipOnboarding() {
  return useActionMutation(completeOnboarding);
}
