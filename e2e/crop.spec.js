const { expect, getVisibleText, launchApp, pressButton, test } = require('./support/app');
const { launchWithHistory, listStoredRides, openRideAction } = require('./support/storedRides');

const RIDE_NAME = 'Over the pass';
const THUMB_RADIUS = 10;

/** Drags a slider's thumb between two fractions of its width. */
async function dragSlider(page, name, fromFraction, toFraction) {
  const slider = page.getByRole('slider', { name });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  const getX = fraction => x + THUMB_RADIUS + fraction * (width - 2 * THUMB_RADIUS);
  await page.mouse.move(getX(fromFraction), y + height / 2);
  await page.mouse.down();
  await page.mouse.move(getX(toFraction), y + height / 2, { steps: 4 });
  await page.mouse.up();
}

async function submitCrop(page, buttonName) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('button', { name: 'More actions' })).toBeVisible();
  const [ride] = await listStoredRides(page);
  await expect(getVisibleText(page, (ride.distanceM / 1000).toFixed(1)).first()).toBeVisible();
  return ride;
}

test('a crop shortens the ride, and its undo after a relaunch restores it', async ({ page }) => {
  await launchWithHistory(page, 1);
  const [wholeRide] = await listStoredRides(page);
  await openRideAction(page, RIDE_NAME, 'Crop');

  await dragSlider(page, 'Start', 0, 0.25);
  await dragSlider(page, 'End', 1, 0.75);
  const croppedRide = await submitCrop(page, 'Crop');

  expect(croppedRide.durationS / wholeRide.durationS).toBeCloseTo(0.5, 1);
  expect(croppedRide.cornerCount).toBeLessThan(wholeRide.cornerCount);

  await launchApp(page);
  await openRideAction(page, RIDE_NAME, 'Crop');
  const restoredRide = await submitCrop(page, 'Undo crop');

  expect(restoredRide).toEqual({ ...wholeRide, analysisRevision: expect.any(Number) });
});
