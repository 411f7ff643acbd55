import { captureScreen, scrollDown } from './captureScreen';

async function openScreen(app) {
  await app.openTab('Summary');
  await app.pressKey('export.open');
}

async function selectRange(app, rangeName) {
  await app.pressKey('export.range');
  await app.pressKey(`export.ranges.${rangeName}`, 'radio');
}

function pickSampleBackup(app) {
  return app.pickBackup('dev/data/sample-backup.json');
}

async function restoreSampleBackup(app) {
  await pickSampleBackup(app);
  await app.pressKey('restore.file.confirm');
}

function exportToCalendar(app) {
  return app.pressKey('deviceCalendar.export');
}

captureScreen(
  'export',
  { openScreen },
  {
    top: null,
    bottom: scrollDown,
    'pay-period': (app) => selectRange(app, 'payPeriod'),
    'empty-range': async (app) => {
      await selectRange(app, 'custom');
      await app.pickValue(app.t('export.startDate'), '2028-01-01');
    },
    'calendar-started': exportToCalendar,
    'restore-dialog': pickSampleBackup,
    'restore-invalid': (app) => app.pickBackup('README.md'),
    restored: async (app) => {
      await restoreSampleBackup(app);
      await app.getText('Restored, with').waitFor();
    },
  },
);
captureScreen(
  'export',
  { scenario: 'write-failure', openScreen },
  { 'restore-failed': restoreSampleBackup },
);
captureScreen(
  'export',
  { scenario: 'permission-denied', openScreen },
  { 'calendar-denied': exportToCalendar },
);
captureScreen(
  'export',
  { scenario: 'account-calendar', openScreen },
  { 'calendar-account': exportToCalendar },
);
captureScreen('home', { scenario: 'backup-overdue' }, { 'backup-overdue': scrollDown });
