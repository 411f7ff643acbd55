import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackAction } from '../../components/BackAction';
import { FormScreen } from '../../components/form/FormScreen';
import { QueryContent } from '../../components/QueryContent';
import { BasicsCard } from '../../components/workplaceForm/BasicsCard';
import { PaydayPreviewCard } from '../../components/workplaceForm/PaydayPreviewCard';
import { PayScheduleCard } from '../../components/workplaceForm/PayScheduleCard';
import { useWorkplaceForm } from '../../components/workplaceForm/useWorkplaceForm';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useHideSplash } from '../../hooks/useHideSplash';
import { useCompleteOnboarding } from '../../hooks/useOnboarding';
import { useWorkplaceDraft } from '../../hooks/useWorkplaces';
import { StepHeading } from './StepHeading';
import { WelcomePage } from './WelcomePage';

const STEPS = { welcome: 0, basics: 1, schedule: 2 };
const BASICS_FIELDS = ['name', 'wage', 'transportPerShift'];

// One form spans all steps, so that going back loses no input.
function OnboardingSteps({ initialWorkplace }) {
  const { t } = useTranslation();
  const form = useWorkplaceForm(initialWorkplace);
  const completeMutation = useCompleteOnboarding();
  const [step, setStep] = useState(STEPS.welcome);

  function showPreviousStep() {
    setStep(step - 1);
  }
  useBackHandler(step !== STEPS.welcome, showPreviousStep);

  function showScheduleStep() {
    setStep(STEPS.schedule);
  }

  // Submitting validates every step, and an error in the next one must not block reaching it.
  function handleInvalidBasicsSubmit(errors) {
    if (!BASICS_FIELDS.some((fieldName) => fieldName in errors)) showScheduleStep();
  }

  if (step === STEPS.welcome) return <WelcomePage onStart={() => setStep(STEPS.basics)} />;

  const backAction = <BackAction onPress={showPreviousStep} />;
  if (step === STEPS.basics) {
    return (
      <FormScreen
        key={step}
        form={form}
        title={t('workplaceEditor.newTitle')}
        leftAction={backAction}
        submitLabel={t('common.next')}
        onSubmit={form.handleSubmit(showScheduleStep, handleInvalidBasicsSubmit)}
      >
        <StepHeading
          step={step}
          title={t('onboarding.basicsTitle')}
          message={t('onboarding.basicsMessage')}
        />
        <BasicsCard />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      key={step}
      form={form}
      title={form.getValues('name').trim()}
      leftAction={backAction}
      submitLabel={t('common.done')}
      onSubmit={form.handleSubmit((workplace) => completeMutation.mutate(workplace))}
      submitError={completeMutation.error}
    >
      <StepHeading
        step={step}
        title={t('onboarding.scheduleTitle')}
        message={t('onboarding.scheduleMessage')}
      />
      <PayScheduleCard />
      <PaydayPreviewCard />
    </FormScreen>
  );
}

export function OnboardingScreen() {
  const draftQuery = useWorkplaceDraft();
  useHideSplash(!draftQuery.isPending);
  return (
    <QueryContent query={draftQuery}>
      {({ workplace }) => <OnboardingSteps initialWorkplace={workplace} />}
    </QueryContent>
  );
}
