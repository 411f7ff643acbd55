import { captureScreen, scrollDown } from './captureScreen';

function openScreen(app) {
  return app.pressKey('home.nextShift');
}

captureScreen(
  'shift',
  { openScreen },
  {
    top: null,
    bottom: scrollDown,
    invalid: async (app) => {
      await app.fillField(app.t('shift.break'), '9999');
      await app.pressKey('common.save');
    },
    discard: async (app) => {
      await app.fillField(app.t('shift.break'), '45');
      await app.pressKey('common.back');
    },
    'workplace-dialog': (app) => app.pressKey('shift.workplace'),
    saved: (app) => app.pressKey('common.save'),
  },
);

captureScreen(
  'shift',
  { scenario: 'sample', openScreen },
  {
    'pay-options': (app) => app.pressControl(/Break counted|休憩は/),
    '24-hour': (app) => app.pickValue(app.t('shift.endNextDay'), '22:00'),
    conflict: async (app) => {
      await app.pickValue(app.t('shift.date'), '2027-04-12');
      await app.pressKey('common.save');
    },
    'overlap-warning': async (app) => {
      await app.pickValue(app.t('shift.date'), '2027-04-08');
      await app.pickValue(app.t('shift.start'), '21:00');
    },
  },
);

captureScreen(
  'shift',
  { scenario: 'write-failure', openScreen },
  { failed: (app) => app.pressKey('common.save') },
);
