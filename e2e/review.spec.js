const { corners } = require('../assets/sample-ride.json');
const { expect, getVisibleText, launchApp, pressButton, test } = require('./support/app');

const SAMPLE = { rideId: 'sample' };

const pressMatching = (page, name) => page.getByRole('button', { name }).first().click();
const getHeading = (page, name) => page.getByRole('heading', { name });
const listRowLeansDeg = page =>
  getVisibleText(page, /^\d+°$/).evaluateAll(elements =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .slice(0, 5)
      .map(element => parseInt(element.textContent, 10)),
  );

test('walks from the summary through corners, braking, the wheelie, the tire and replay', async ({
  page,
}) => {
  await launchApp(page, { screen: 'RideSummary', params: SAMPLE });

  await pressMatching(page, /^\d+ corners/i);
  await pressMatching(page, /^1 · /);
  await pressButton(page, 'Next corner');
  await expect(getHeading(page, /^Corner 2 of/)).toBeVisible();
  await expect(getVisibleText(page, 'Turn-in', { exact: true })).toBeVisible();
  await pressButton(page, 'Replay this corner');
  await expect(getVisibleText(page, 'Corner 2 · Sample ride')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressMatching(page, /^\d+ braking/i);
  await pressMatching(page, /^Zone .*Trail-braked/);
  await expect(getVisibleText(page, 'Braking while leaning')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressMatching(page, /^\d+ wheelie/i);
  await expect(page.getByRole('img', { name: /front wheel raised to \d+°/ })).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Tire view');
  await expect(page.getByRole('img', { name: /^Tire cross-section/ })).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Replay');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('dragging along a chart moves the map marker, and paging clears it', async ({ page }) => {
  await launchApp(page, { screen: 'CornerDetail', params: { ...SAMPLE, cornerId: 3 } });
  const marker = page.getByTestId('map-cursor');
  await expect(marker).toHaveCSS('opacity', '0');
  const chart = await page.getByRole('img', { name: /^Lean graph/ }).boundingBox();
  const dragTo = fraction =>
    page.mouse.move(chart.x + fraction * chart.width, chart.y + chart.height / 2, { steps: 5 });

  await dragTo(0.2);
  await page.mouse.down();
  await dragTo(0.35);
  await expect(marker).toHaveCSS('opacity', '1');
  const start = await marker.boundingBox();
  await dragTo(0.9);
  await page.mouse.up();

  await expect
    .poll(async () => {
      const end = await marker.boundingBox();
      return Math.hypot(end.x - start.x, end.y - start.y);
    })
    .toBeGreaterThan(50);
  await pressButton(page, 'Next corner');
  await expect(marker).toHaveCSS('opacity', '0');
});

test('sorting a scrolled corner list by lean starts at the highest', async ({ page }) => {
  await launchApp(page, { screen: 'CornerList', params: SAMPLE });
  await page.getByRole('button', { name: /^3 · / }).hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole('button', { name: /^1 · / })).toBeHidden();

  await page.getByRole('radio', { name: 'Lean' }).click();

  const expectedLeansDeg = corners
    .map(corner => Math.round(corner.maxLeanDeg))
    .sort((first, second) => second - first)
    .slice(0, 5);
  await expect.poll(() => listRowLeansDeg(page)).toEqual(expectedLeansDeg);
});
