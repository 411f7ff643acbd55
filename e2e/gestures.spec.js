import { expect, test } from './fixtures';

const PRESS_DELAY_MS = 350;

async function dragControl({ page }, control, offset) {
  const { x, y, width, height } = await control.boundingBox();
  const origin = { x: x + width / 2, y: y + height / 2 };
  await page.mouse.move(origin.x, origin.y);
  await page.mouse.down();
  await page.waitForTimeout(PRESS_DELAY_MS);
  await page.mouse.move(origin.x + offset.x, origin.y + offset.y, { steps: 12 });
  await page.waitForTimeout(PRESS_DELAY_MS);
  await page.mouse.up();
}

test('opens the next month on a swipe to the left', async ({ app }) => {
  await app.openScenario();
  await app.openTab('Calendar');

  await dragControl(app, await app.findControl(/April 16/), { x: -180, y: 0 });

  await expect(app.getText('May 2027')).toBeVisible();
});

test('reorders templates by dragging a handle', async ({ app, page }) => {
  await app.openScenario();
  await app.openTab('Work');
  await app.pressControl('Templates', 'radio');

  await dragControl(app, await app.findControl('Reorder Day shift'), { x: 0, y: 100 });

  await expect(page.getByRole('button', { name: /^Reorder/ }).first()).toHaveAccessibleName(
    'Reorder Night shift',
  );
});
