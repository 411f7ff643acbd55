import { expect, test } from './fixtures';

test('keeps the first workplace and shift across a reload', async ({ app, page }) => {
  await page.clock.install({ time: '2027-04-06T13:40:00+09:00' });
  await app.openScenario(null);
  await app.pressControl('Get started');
  await app.fillField('Workplace name', 'Aoba Hospital');
  await app.fillField('Hourly wage', '1,200');
  await app.pressControl('Next');
  await app.pressControl('Done');

  await app.pressControl(/^Add shift$/);
  await app.pickValue('Start', '22:00');
  await app.pickValue('End', '07:00');
  await app.pressControl(/^Save$/);
  await expect(await app.findControl(/May 25/)).toContainText('¥11,700');

  await app.pressControl(/May 25/);
  await expect(await app.findControl(/Base pay/)).toContainText('¥2,100');

  await page.reload();
  await expect(await app.findControl('Next shift')).toContainText('22:00–07:00');
  await expect(await app.findControl(/May 25/)).toContainText('¥11,700');
});
