import { captureScreen, scrollDown } from './captureScreen';

function openScreen(app) {
  return app.openTab('Settings');
}

async function startPurchase(app) {
  await app.pressControl(/¥480/);
  await scrollDown(app);
}

captureScreen(
  'settings',
  { openScreen },
  {
    top: null,
    bottom: scrollDown,
    'lead-dialog': (app) => app.pressKey('settings.shiftLead'),
    'licence-dialog': (app) => app.pressKey('about.fontLicence'),
    purchased: startPurchase,
  },
);
captureScreen(
  'settings',
  { scenario: 'permission-denied', openScreen },
  { denied: null, 'denied-permissions': (app) => scrollDown(app, 700) },
);
captureScreen(
  'settings',
  { scenario: 'purchase-error', openScreen },
  { 'purchase-error': startPurchase },
);
captureScreen(
  'settings',
  { scenario: 'purchase-slow', openScreen },
  { 'price-loading': scrollDown, purchasing: startPurchase },
);
captureScreen(
  'settings',
  { scenario: 'purchase-unavailable', openScreen },
  { 'purchase-unavailable': scrollDown },
);
