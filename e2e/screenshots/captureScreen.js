import { test } from '../fixtures';

const ANIMATION_TIMEOUT_MS = 1000;

/**
 * Registers one screenshot per entry of `states`. Each loads `scenario`, runs `openScreen(app)`,
 * and then runs the entry's function; a null entry is the screen as opened.
 */
export function captureScreen(screenName, { scenario, openScreen }, states) {
  for (const [stateName, reachState] of Object.entries(states)) {
    test(`${screenName}-${stateName}`, async ({ app }, { project, title }) => {
      await app.openScenario(scenario);
      await openScreen?.(app);
      await reachState?.(app);
      // A phone has no hover state.
      await app.page.mouse.move(0, 0);
      await app.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await app.page.screenshot({ path: `${project.name}/${title}.png` });
    });
  }
}

export async function scrollDown({ page }, distance = 10_000) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.mouse.move(8, 250);
  await page.mouse.wheel(0, distance);
}
