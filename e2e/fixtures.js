import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

/** Provides `app`. A test fails when the page logs an error or requests another host. */
export const test = baseTest.extend({
  defaultScenario: ['sample', { option: true }],

  app: async ({ page, locale, baseURL, defaultScenario }, runTest) => {
    const violations = [];
    page.on('pageerror', (error) => violations.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error')
        violations.push(`${message.location().url}: ${message.text()}`);
    });
    page.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) violations.push(`request to ${origin}`);
    });

    await runTest(new AppDriver(page, { language: locale.slice(0, 2), defaultScenario }));

    expect(violations).toEqual([]);
  },
});
