const { test: baseTest, expect } = require('@playwright/test');
const { API_URL } = require('./environment');

const ONBOARDED_SETTINGS = { safetyAcknowledged: true, onboardingCompleted: true };

/** Playwright's `test`, which also fails on an uncaught exception in the page. */
const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/**
 * Launches the preview in `page`; a second call relaunches it with the data it stored.
 * @param {object} [options]
 * @param {string} [options.screen] A route to open above the tabs, with `options.params`.
 * @param {object} [options.settings] The settings of a first launch; by default, past onboarding.
 */
async function launchApp(page, { screen, params, settings = ONBOARDED_SETTINGS } = {}) {
  const initialState = screen && { routes: [{ name: 'Tabs' }, { name: screen, params }] };
  await page.addInitScript(
    options => {
      window.previewOptions = options;
      if (!localStorage.getItem('settings/v1')) {
        localStorage.setItem('settings/v1', JSON.stringify(options.settings));
      }
    },
    { apiUrl: API_URL, initialState, settings },
  );
  await page.goto('/dev/');
  await page.waitForFunction(() => window.preview !== undefined);
}

/** The visible elements with this text; screens lower in the stack stay in the page, hidden. */
function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

module.exports = { expect, getVisibleText, launchApp, openTab, pressButton, test };
