import { expect, test } from './fixtures';

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('saves the picked date', async ({ app }) => {
      await app.openScenario();
      await app.pressControl('Add shift');

      await app.pickValue('Date', '2027-04-13');
      await app.pressControl('Save');
      await app.openTab('Calendar');

      await expect(await app.findControl(/April 13.*12:00–21:00/)).toBeVisible();
    });
  });
}
