const { expect, getVisibleText, launchApp, pressButton, test } = require('./support/app');
const {
  getStopButton,
  readNewestRide,
  rideFor,
  startRide,
  stopRide,
} = require('./support/recording');

const getElapsedTime = page => page.locator('#root').getByRole('timer');

async function launchAndStartRide(page) {
  await launchApp(page);
  await startRide(page);
}

async function stopAndOpenSummary(page) {
  await stopRide(page);
  await expect(page.getByRole('button', { name: 'Replay' })).toBeVisible();
  return readNewestRide(page);
}

test('a first launch leads through onboarding to the rides', async ({ page }) => {
  await launchApp(page, { settings: {} });

  await pressButton(page, 'I understand');
  for (const title of [
    'Put your corners on the map',
    'Feel every lean',
    'See it on the lock screen',
  ]) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await pressButton(page, 'Continue');
  }

  await expect(page.getByRole('button', { name: 'Open sample ride' })).toBeVisible();
});

test('acceptance 2: five minutes of bends give a ready ride with both max lean markers', async ({
  page,
}) => {
  await launchAndStartRide(page);

  await rideFor(page, 300);
  const ride = await stopAndOpenSummary(page);

  expect(ride).toMatchObject({ state: 'ready', endReason: null, notes: [] });
  expect(ride.durationS).toBeCloseTo(300, 0);
  expect(Math.min(ride.maxLeanLeftDeg, ride.maxLeanRightDeg)).toBeGreaterThan(20);
  await expect(getVisibleText(page, `${Math.round(ride.maxLeanLeftDeg)}° L`)).toBeVisible();
  await expect(getVisibleText(page, `${Math.round(ride.maxLeanRightDeg)}° R`)).toBeVisible();
});

test('acceptance 3: a ride of 30 s fails and can be deleted', async ({ page }) => {
  await launchAndStartRide(page);

  await rideFor(page, 30);
  await stopRide(page);

  await expect(getVisibleText(page, 'Too short to analyse')).toBeVisible();
  expect(await readNewestRide(page)).toMatchObject({ state: 'failed' });
  await pressButton(page, 'Delete ride');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete ride' }).click();
  await expect(page.getByRole('button', { name: 'Open sample ride' })).toBeVisible();
});

test('acceptance 5: a phone that turns in its mount gives a note with the affected metrics', async ({
  page,
}) => {
  await launchAndStartRide(page);

  await rideFor(page, 150);
  await page.evaluate(() => window.preview.slipMount());
  await rideFor(page, 150);
  const { notes } = await stopAndOpenSummary(page);

  const note = notes.find(({ kind }) => kind === 'mount_moved');
  expect(note.startS).toBeLessThanOrEqual(151);
  expect(note.endS).toBeGreaterThanOrEqual(150);
  await expect(getVisibleText(page, 'Phone moved in its mount')).toBeVisible();
  await expect(getVisibleText(page, /Affects lean/)).toBeVisible();
});

test('acceptance 6: a tunnel gives a GPS note that covers it', async ({ page }) => {
  await launchAndStartRide(page);

  await rideFor(page, 60);
  await page.evaluate(() => window.preview.setTunnel(true));
  await rideFor(page, 20);
  await expect(getVisibleText(page, 'Finding GPS')).toBeVisible();
  await page.evaluate(() => window.preview.setTunnel(false));
  await rideFor(page, 60);
  const { notes } = await stopAndOpenSummary(page);

  // The span runs between the fixes on either side, which come once a second and lag by 0.5 s.
  const note = notes.find(({ kind }) => kind === 'gps_gap');
  expect(Math.abs(note.startS - 60)).toBeLessThan(2);
  expect(Math.abs(note.endS - 80)).toBeLessThan(2);
  await expect(getVisibleText(page, 'GPS dropped out')).toBeVisible();
});

test('acceptance 12: a locked phone shows the elapsed time and distance', async ({ page }) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  await launchAndStartRide(page);
  const lockScreen = page.getByRole('region', { name: 'Lock screen' });

  await page.getByLabel('Locked').check();
  await rideFor(page, 120);

  await expect(lockScreen.getByRole('timer')).toHaveText('2:00');
  const shownDistanceKm = parseFloat(await lockScreen.getByText(/km$/).textContent());
  await page.getByLabel('Locked').uncheck();
  const { distanceM } = await stopAndOpenSummary(page);
  // The display is up to 10 s old, which is 250 m at 90 km/h, and is rounded to 100 m.
  expect(Math.abs(distanceM - 1000 * shownDistanceKm)).toBeLessThan(300);
  await expect(lockScreen.getByText(/km$/)).toBeHidden();
});

test('a reload in mid-ride resumes the ride with a note for the gap', async ({ page }) => {
  await launchAndStartRide(page);
  await rideFor(page, 70);

  await page.evaluate(() => window.preview.skipTime(10));
  await page.reload();

  await expect(getElapsedTime(page)).toHaveText(/^[1-9]:\d\d$/);
  await rideFor(page, 70);
  const ride = await stopAndOpenSummary(page);
  const note = ride.notes.find(({ kind }) => kind === 'sensor_gap');
  expect(note.startS).toBeGreaterThanOrEqual(68);
  expect(note.startS).toBeLessThanOrEqual(70.5);
  expect(ride.durationS).toBeGreaterThan(149);
  await expect(getVisibleText(page, 'Recording was interrupted')).toBeVisible();
});

test('a short press on Stop does not end the ride', async ({ page }) => {
  await launchAndStartRide(page);

  await getStopButton(page).click({ delay: 500 });
  await rideFor(page, 5);

  await expect(getElapsedTime(page)).toHaveText('0:05');
});
