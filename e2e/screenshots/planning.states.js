import { captureScreen, scrollDown } from './captureScreen';

async function selectDays(app) {
  await app.pressKey('calendar.select');
  for (const cellIndex of [10, 15, 16, 22])
    await app.page.getByRole('checkbox').nth(cellIndex).click();
}

async function openWorkSection(app, sectionName) {
  await app.openTab('Work');
  await app.pressKey(`${sectionName}.listTitle`, 'radio');
}

async function openRotationApply(app) {
  await app.openTab('Calendar');
  await app.pressKey('date.nextMonth');
  await app.pressKey('calendar.rotation');
}

captureScreen(
  'calendar',
  { openScreen: (app) => app.openTab('Calendar') },
  {
    top: null,
    bottom: scrollDown,
    payday: (app) => app.pressControl(/April 9,|4月9日 金/),
    'six-weeks': (app) => app.pressKey('date.nextMonth'),
    'multi-select': selectDays,
    deleted: async (app) => {
      await selectDays(app);
      await app.pressKey('calendar.deleteSelected');
    },
  },
);

captureScreen(
  'template',
  { openScreen: (app) => openWorkSection(app, 'template') },
  {
    list: null,
    editor: (app) => app.pressControl(/2\d:\d0[–〜]/),
    'delete-dialog': async (app) => {
      await app.pressControl(/2\d:\d0[–〜]/);
      await app.pressKey('template.delete');
    },
  },
);

captureScreen(
  'rotation',
  { openScreen: (app) => openWorkSection(app, 'rotation') },
  {
    list: null,
    editor: (app) => app.pressControl(/ · /),
    invalid: async (app) => {
      await app.pressKey('rotation.add');
      await app.pressKey('common.save');
    },
    'pattern-dialog': async (app) => {
      await app.pressKey('rotation.add');
      await app.pressKey('rotation.patterns.fourOnFourOff');
    },
    'day-dialog': async (app) => {
      await app.pressControl(/ · /);
      await app.pressControl(app.t('rotation.dayNumber', { number: 2 }));
    },
  },
);

captureScreen(
  'apply',
  { openScreen: openRotationApply },
  {
    top: null,
    overwrite: async (app) => {
      await app.pressKey('rotationApply.policies.overwrite', 'radio');
      await app.pressKey('rotationApply.removeOtherShifts', 'checkbox');
      await scrollDown(app, 300);
    },
    conflicts: async (app) => {
      await app.pickValue(app.t('rotationApply.startDate'), '2027-04-08');
      await scrollDown(app, 420);
    },
    year: (app) => app.pressControl(/^12/, 'radio'),
    invalid: (app) => app.fillField(app.t('rotationApply.cycleCountInput'), '999999'),
  },
);

captureScreen(
  'empty',
  { scenario: 'empty', openScreen: (app) => app.pressKey('onboarding.skip') },
  {
    calendar: (app) => app.openTab('Calendar'),
    'multi-select': async (app) => {
      await app.openTab('Calendar');
      await selectDays(app);
    },
    templates: (app) => openWorkSection(app, 'template'),
    rotations: openRotationApply,
  },
);
