import { captureScreen, scrollDown } from './captureScreen';

async function openScheduleStep(app) {
  await app.pressKey('onboarding.start');
  await app.fillField(app.t('workplace.name'), 'Aoba Hospital');
  await app.fillField(app.t('workplace.wage.hourly'), '1800');
  await app.pressKey('common.next');
}

async function completeOnboarding(app) {
  await openScheduleStep(app);
  await app.pressKey('common.done');
}

captureScreen(
  'onboarding',
  { scenario: 'empty' },
  {
    welcome: null,
    basics: (app) => app.pressKey('onboarding.start'),
    invalid: async (app) => {
      await app.pressKey('onboarding.start');
      await app.pressKey('common.next');
    },
    schedule: openScheduleStep,
  },
);

captureScreen('startup', { scenario: 'open-failure' }, { failed: null });

captureScreen('home', {}, { top: null, bottom: scrollDown });
captureScreen('home', { scenario: 'on-shift' }, { 'on-shift': null });
captureScreen(
  'home',
  { scenario: 'empty' },
  {
    'no-workplace': (app) => app.pressKey('onboarding.skip'),
    'no-shifts': completeOnboarding,
  },
);

captureScreen(
  'payday',
  { openScreen: (app) => app.pressKey('home.nextPayday') },
  { top: null, bottom: scrollDown },
);
captureScreen(
  'payday',
  { scenario: 'empty', openScreen: completeOnboarding },
  { 'no-shifts': (app) => app.pressKey('home.nextPayday') },
);
