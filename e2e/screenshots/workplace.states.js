import { captureScreen, scrollDown } from './captureScreen';

async function openScreen(app) {
  await app.openTab('Work');
  await app.pressControl(/¥/);
}

function selectPayRule(payRule) {
  return async (app) => {
    await app.pressKey(`paySchedule.payRules.${payRule}`, 'radio');
    await scrollDown(app, 300);
  };
}

captureScreen(
  'work',
  { openScreen: (app) => app.openTab('Work') },
  { workplaces: null, 'workplaces-bottom': scrollDown },
);

captureScreen(
  'workplace',
  { openScreen },
  {
    top: null,
    bottom: scrollDown,
    semimonthly: selectPayRule('semimonthly'),
    weekly: selectPayRule('weekly'),
    daily: selectPayRule('daily'),
    'day-dialog': (app) => app.pressKey('paySchedule.closingDay'),
    'schedule-dialog': async (app) => {
      await app.pressKey('paySchedule.payRules.weekly', 'radio');
      await app.pressKey('common.save');
    },
    'archive-dialog': (app) => app.pressKey('workplaceEditor.archiveRow'),
    'delete-dialog': (app) => app.pressKey('workplaceEditor.delete'),
  },
);
