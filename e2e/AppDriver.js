import { createI18n } from '../src/i18n';

const LONG_PRESS_MS = 1000;

/** Operates the app through roles and labels, and counts the taps. */
export class AppDriver {
  tapCount = 0;

  constructor(page, { language, defaultScenario }) {
    this.page = page;
    this.defaultScenario = defaultScenario;
    this.t = createI18n(language).t;
  }

  /** Loads the dev entry; a null `scenario` uses the persistent database. */
  async openScenario(scenario = this.defaultScenario) {
    await this.page.goto(scenario ? `/?scenario=${scenario}` : '/');
    await this.page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  }

  /**
   * Returns the first control whose name is, or else starts with, `name`; in the dialog if one is
   * open.
   */
  async findControl(name, role = 'button') {
    const dialog = this.page.getByRole('dialog');
    const scope = (await dialog.count()) > 0 ? dialog.last() : this.page;
    const exactMatch = scope.getByRole(role, { name, exact: true });
    if (name instanceof RegExp) return exactMatch.first();
    const pattern = new RegExp(`^${name.replace(/[.*+?()]/g, '\\$&')}`);
    const prefixMatch = scope.getByRole(role, { name: pattern }).first();
    await prefixMatch.waitFor();
    return (await exactMatch.count()) > 0 ? exactMatch.first() : prefixMatch;
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async pressControl(name, role) {
    this.tapCount += 1;
    await (await this.findControl(name, role)).click();
  }

  async longPressControl(name) {
    this.tapCount += 1;
    await (await this.findControl(name)).click({ delay: LONG_PRESS_MS });
  }

  /** Presses the control that is labelled with the translation `key`. */
  pressKey(key, role) {
    return this.pressControl(this.t(key), role);
  }

  openTab(routeName) {
    return this.pressKey(`tabs.${routeName}`, 'tab');
  }

  fillField(label, text) {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async pickBackup(filePath) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressKey('restore.start'),
    ]);
    await fileChooser.setFiles(filePath);
  }

  /** Sets a date or time field through the picker stand-in. */
  async pickValue(label, value) {
    await this.pressControl(label);
    await this.page.getByLabel(/^(date|time) picker$/).fill(value);
    await this.pressKey('common.ok');
  }
}
