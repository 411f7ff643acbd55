import { expect, test } from './fixtures';

// May 6 is selected by the long press that starts multi-select.
const MAY_DAYS_BY_TEMPLATE = {
  'Day shift': [7, 12, 13, 18, 19, 24, 25],
  'Late shift': [8, 14, 20, 26],
  'Night shift': [9, 15, 21],
  'Café evening': [11, 17, 23],
};

async function openCalendar(app) {
  await app.openScenario();
  await app.openTab('Calendar');
  app.tapCount = 0;
}

/** Expects `message` after at most `maxTapCount` taps, and that one more tap undoes the change. */
async function expectUndoableResult(app, message, maxTapCount, textAfterUndo) {
  await expect(app.getText(message)).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(maxTapCount);
  await app.pressControl('Undo');
  await expect(app.getText(textAfterUndo)).toBeVisible();
}

test('repeats the last shift from Home in 2 taps', async ({ app }) => {
  await app.openScenario();

  await app.pressControl('Add shift');
  await app.pressControl('Save');

  await expectUndoableResult(app, 'Shift saved for Wed, Apr 7', 2, '¥86,825');
});

test('adds a template on a chosen day in 2 taps', async ({ app }) => {
  await openCalendar(app);

  await app.pressControl(/April 13/);
  await app.pressControl('Add Late shift');

  await expectUndoableResult(app, '1 shift added', 2, '¥343,775');
});

test('adds 18 shifts from 4 templates in 23 taps', async ({ app }) => {
  await openCalendar(app);
  await app.pressControl('Next month');

  await app.longPressControl(/May 6\b/);
  for (const [templateName, days] of Object.entries(MAY_DAYS_BY_TEMPLATE)) {
    for (const day of days) await app.pressControl(new RegExp(`May ${day}\\b`), 'checkbox');
    await app.pressControl(templateName);
    await expect(app.getText('Select days')).toBeVisible();
  }

  await expectUndoableResult(app, '19 shifts ·', 23, '16 shifts ·');
});

test('adds a year of a rotation in 3 taps', async ({ app }) => {
  await openCalendar(app);

  await app.pressControl('Rotation');
  await app.pressControl('12 months', 'radio');
  await app.pressControl(/Add 2\d\d shifts/);

  await expectUndoableResult(app, /2\d\d shifts added/, 3, '¥343,775');
});
