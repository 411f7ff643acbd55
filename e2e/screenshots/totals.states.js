import { captureScreen, scrollDown } from './captureScreen';

async function openYear(app) {
  await app.openTab('Summary');
  await app.pressKey('year.title');
}

async function enterPayslip(app) {
  await app.pressKey('home.nextPayday');
  await app.pressKey('payslip.add');
  await app.fillField(app.t('payslip.totalAmount'), '9999999');
}

async function changeWage(app) {
  await app.openTab('Work');
  await app.pressControl(/¥/);
  await app.fillField(app.t('workplace.wage.hourly'), '1900');
  await app.pressKey('common.save');
  await app.page.getByRole('dialog').waitFor();
}

async function confirmRaise(app) {
  await app.pressControl(/May 1|5月1日/, 'radio');
  await app.pressKey('common.save');
  await app.pressKey('workplace.listTitle', 'radio');
}

captureScreen(
  'summary',
  { openScreen: (app) => app.openTab('Summary') },
  {
    all: null,
    list: (app) => scrollDown(app, 600),
    workplace: (app) => app.page.getByRole('radio').nth(3).click(),
    month: (app) => app.pressKey('summary.modes.calendarMonth', 'radio'),
    empty: async (app) => {
      for (let stepCount = 0; stepCount < 4; stepCount += 1) await app.pressKey('summary.next');
    },
  },
);

captureScreen(
  'year',
  { openScreen: openYear },
  {
    top: null,
    month: async (app) => {
      await app.pressControl(/^(April|4月)/);
      await scrollDown(app, 200);
    },
    empty: (app) => app.pressKey('year.next'),
    settings: (app) => app.pressKey('year.otherIncome'),
  },
);

captureScreen(
  'payslip',
  { openScreen: enterPayslip },
  { editor: null, saved: (app) => app.pressKey('common.save') },
);

captureScreen(
  'rate',
  { openScreen: changeWage },
  {
    dialog: null,
    upcoming: confirmRaise,
    'remove-dialog': async (app) => {
      await confirmRaise(app);
      await app.pressControl(/¥/);
      await app.pressControl(/Remove the|変更を取り消す/);
    },
    editor: async (app) => {
      await confirmRaise(app);
      await app.pressControl(/¥/);
      await app.pressControl(/Until|まで.*¥/);
    },
  },
);
