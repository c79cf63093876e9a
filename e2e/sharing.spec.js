const { getDistanceM } = require('../src/geo/geodesy');
const { decodeSharedTrack } = require('../src/sharing/sharedTrack');
const { mapColors } = require('../src/theme/colors');
const { expect, getVisibleText, launchApp, openTab, pressButton, test } = require('./support/app');
const { API_URL } = require('./support/environment');
const { createFriendship, createRider, storeSession } = require('./support/riders');

const RIDE_NAME = /Over the pass/;
const TRIM_M = 300;

/** Launches the preview as a signed-in rider with one ride and one friend. */
async function launchWithRide(page) {
  const [owner, friend] = await Promise.all([createRider('owner'), createRider('friend')]);
  await createFriendship(owner, friend);
  await launchApp(page);
  const ride = await page.evaluate(async () => {
    await window.preview.seedHistory({ rideCount: 1 });
    const { rideStore } = window.preview.services;
    const [{ id }] = await rideStore.listRides();
    return (await rideStore.readOverview(id)).ride;
  });
  await storeSession(page, owner);
  await launchApp(page);
  return { owner, friend, ride };
}

/** Adds a zone at the ride's start, and resolves to its radius. */
async function addHomeZone(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /Privacy zones/ }).click();
  await pressButton(page, 'Add a zone');
  await pressButton(page, 'Ride start');
  await page.getByRole('dialog').getByRole('button', { name: RIDE_NAME }).click();
  await page.getByLabel('Name').fill('Home');
  const slider = page.getByRole('slider', { name: 'Radius' });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: 0.8 * width, y: height / 2 } });
  await pressButton(page, 'Save zone');
  const radiusText = await getVisibleText(page, /m radius/).textContent();
  await pressButton(page, 'Back');
  return Number.parseInt(radiusText, 10);
}

async function openRide(page) {
  await openTab(page, 'Rides');
  await page.getByRole('button', { name: RIDE_NAME }).click();
}

function getMinDistanceM(points, centre) {
  return Math.min(...points.map(point => getDistanceM(point, centre)));
}

test('acceptance 9: a friend sees only the track outside the ends and the zone', async ({
  page,
  browser,
}) => {
  const { friend, ride } = await launchWithRide(page);
  const zoneRadiusM = await addHomeZone(page);
  await openRide(page);
  await pressButton(page, 'Share');
  const previewMap = page.getByRole('img', { name: /grey parts stay on this phone/ });
  await expect(previewMap.locator(`path[stroke="${mapColors.mutedTrack}"]`).first()).toBeVisible();

  await page.getByRole('checkbox', { name: friend.account.handle }).click();
  const uploadRequest = page.waitForRequest(
    request => request.method() === 'POST' && request.url() === `${API_URL}/shared-rides`,
  );
  await pressButton(page, 'Share with 1 friend');
  await expect(getVisibleText(page, 'Ride shared')).toBeVisible();

  const { id, summary, track } = (await uploadRequest).postDataJSON();
  const points = [
    ...decodeSharedTrack(track).flat(),
    summary.maxLeanLeftAt,
    summary.maxLeanRightAt,
  ];
  // Wider than the trim can reach with its offset, so the zone is what removes this much.
  expect(zoneRadiusM).toBeGreaterThan(TRIM_M + 310);
  expect(getMinDistanceM(points, ride.startAt)).toBeGreaterThan(zoneRadiusM);
  expect(getMinDistanceM(points, ride.endAt)).toBeGreaterThan(TRIM_M);
  expect(summary.distanceM).toBeLessThan(ride.distanceM - zoneRadiusM - TRIM_M);

  const friendPage = await (await browser.newContext()).newPage();
  await launchApp(friendPage);
  await storeSession(friendPage, friend);
  const download = friendPage.waitForResponse(
    response => response.url().endsWith(id) && response.request().method() === 'GET',
  );
  await launchApp(friendPage);
  await openTab(friendPage, 'Friends');
  await friendPage.getByRole('button', { name: RIDE_NAME }).click();

  expect((await (await download).json()).track).toEqual(track);
  const distanceKm = (summary.distanceM / 1000).toFixed(1);
  await expect(getVisibleText(friendPage, distanceKm, { exact: true })).toBeVisible();
  await friendPage.context().close();
});

test('acceptance 10: in airplane mode a ride replays and Share needs a connection', async ({
  page,
}) => {
  const { owner } = await launchWithRide(page);
  await page.evaluate(() => window.preview.setOnline(false));
  const apiRequests = [];
  page.on('request', request => request.url().startsWith(API_URL) && apiRequests.push(request));

  await openRide(page);
  await pressButton(page, 'Replay');
  const scrubber = page.getByRole('slider').first();
  const initialPosition = await scrubber.getAttribute('aria-valuetext');
  await expect(scrubber).not.toHaveAttribute('aria-valuetext', initialPosition);
  await pressButton(page, 'Back');
  await pressButton(page, 'Share');

  await expect(getVisibleText(page, 'Needs a connection')).toBeVisible();
  expect(apiRequests).toEqual([]);
  await page.evaluate(() => window.preview.setOnline(true));
  await expect(page.getByRole('checkbox')).toBeVisible();
  expect((await owner.apiClient.listOwnSharedRides()).items).toEqual([]);
});
