const { expect, getVisibleText, launchApp, pressButton, test } = require('./support/app');
const { rideFor, startRide, stopRide } = require('./support/recording');

test('acceptance 1: a fresh install opens the sample ride with corners and an accuracy card', async ({
  page,
}) => {
  await launchApp(page);
  await expect(page.getByRole('button', { name: 'Record a ride' })).toBeVisible();

  await pressButton(page, 'Open sample ride');

  await expect(page.getByRole('button', { name: /^[1-9]\d+\s*Corners$/ })).toBeVisible();
  await expect(getVisibleText(page, 'Accuracy: high')).toBeVisible();
});

test('acceptance 4: a ride with Firm mount off shows no wheelie card', async ({ page }) => {
  await launchApp(page);
  await startRide(page, { firmMount: false });
  await rideFor(page, 90);

  await stopRide(page);

  await expect(getVisibleText(page, 'Ride notes')).toBeVisible();
  await expect(getVisibleText(page, /^Wheelies?$/)).toHaveCount(0);
});

test('a swipe to the left asks before it deletes a ride', async ({ page }) => {
  await launchApp(page);
  await page.evaluate(() => window.preview.seedHistory({ rideCount: 1 }));
  await launchApp(page);
  const { y } = await getVisibleText(page, 'Over the pass').boundingBox();

  await page.mouse.move(340, y);
  await page.mouse.down();
  await page.mouse.move(120, y, { steps: 8 });
  await page.mouse.up();
  await pressButton(page, 'Delete ride');

  await expect(page.getByRole('button', { name: 'Open sample ride' })).toBeVisible();
});
