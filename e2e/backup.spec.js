import { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';

test('restores a downloaded backup into a new browser profile', async ({ app, page, browser }) => {
  await app.openScenario();
  await app.openTab('Summary');
  await app.pressControl('Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressControl('Save a backup'),
  ]);

  const newApp = new AppDriver(await browser.newPage(), { language: 'en' });
  await newApp.openScenario(null);
  await newApp.pickBackup(await download.path());
  await newApp.pressControl('Restore');
  await expect(newApp.getText('Restored, with 127 shifts')).toBeVisible();

  await newApp.openScenario(null);
  await newApp.openTab('Work');
  await expect(newApp.getText('¥1,250 an hour · ¥300 transport')).toBeVisible();
});
