const { expect, getVisibleText, launchApp, openTab, pressButton, test } = require('./support/app');
const { rideFor, startRide, stopRide } = require('./support/recording');

const getButton = (page, name) => page.getByRole('button', { name });
const getPassOptionButtons = page => getButton(page, /^Options for/);
const getBestLeanCard = (page, leanDeg) =>
  getButton(page, new RegExp(`^Best lean\\s*${Math.round(leanDeg)}°`));

async function recordRide(page) {
  await startRide(page);
  await rideFor(page, 100);
  await stopRide(page);
  await expect(getButton(page, 'Replay')).toBeVisible();
  await pressButton(page, 'Back');
}

/** Three rides, of which the newest and the oldest take the same road. */
async function launchWithHistory(page) {
  await launchApp(page);
  await page.evaluate(() => window.preview.seedHistory({ rideCount: 3 }));
  await launchApp(page);
}

/** The first corner of the newest and of the oldest ride, from their analyses; higher lean first. */
function readFirstCorners(page) {
  return page.evaluate(async () => {
    const { rideStore } = window.preview.services;
    const rides = await rideStore.listRides();
    const readFirstCorner = async ({ id, name }) => ({
      rideName: name,
      leanDeg: (await rideStore.readEvents(id)).corners[0].maxLeanDeg,
    });
    const corners = await Promise.all([rides[0], rides.at(-1)].map(readFirstCorner));
    return corners.sort((first, second) => second.leanDeg - first.leanDeg);
  });
}

async function openFirstSegment(page, name) {
  await openTab(page, 'Corners');
  await getButton(page, name).first().click();
}

test('acceptance 7: two rides over a bend give one corner with the higher lean as its best', async ({
  page,
}) => {
  await launchApp(page);
  await recordRide(page);
  await recordRide(page);
  const [higher, lower] = await readFirstCorners(page);

  await openFirstSegment(page, /2 passes/);

  expect(Math.round(higher.leanDeg)).toBeGreaterThan(Math.round(lower.leanDeg));
  await expect(getBestLeanCard(page, higher.leanDeg)).toBeVisible();
  await expect(getPassOptionButtons(page)).toHaveCount(2);
});

test('acceptance 11: deleting the ride that holds a best recalculates it', async ({ page }) => {
  await launchWithHistory(page);
  const [higher, lower] = await readFirstCorners(page);
  await openFirstSegment(page, /2 passes/);
  await expect(getBestLeanCard(page, higher.leanDeg)).toContainText(higher.rideName);
  await pressButton(page, 'Back');

  await openTab(page, 'Rides');
  await getButton(page, higher.rideName).first().click();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete ride');

  await openTab(page, 'Corners');
  await page.getByRole('radio', { name: 'All corners' }).click();
  await page.getByLabel('Search corners').fill(lower.rideName);
  await getButton(page, new RegExp(`${lower.rideName}.*1 pass`))
    .first()
    .click();
  await expect(getBestLeanCard(page, lower.leanDeg)).toContainText(lower.rideName);
  await expect(getPassOptionButtons(page)).toHaveCount(1);
});

test('a renamed corner is found by its name after a relaunch, and chosen on the map', async ({
  page,
}) => {
  await launchWithHistory(page);
  await openFirstSegment(page, /2 passes/);
  await pressButton(page, 'Rename corner');
  await page.getByRole('textbox', { name: 'Name' }).fill('Chapel bend');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Chapel bend' })).toBeVisible();

  await launchApp(page);
  await openTab(page, 'Corners');
  await page.getByLabel('Search corners').fill('chapel');
  await expect(getVisibleText(page, '1 corner', { exact: true })).toBeVisible();
  await pressButton(page, 'Corner map');
  await page.getByRole('img', { name: 'Map of 1 corner' }).click();

  await expect(getButton(page, /^Chapel bend/)).toBeVisible();
});
