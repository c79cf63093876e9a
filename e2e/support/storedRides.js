const { getVisibleText, launchApp, pressButton } = require('./app');

/** Launches the app with the latest `rideCount` rides of the seeded history. */
async function launchWithHistory(page, rideCount) {
  await launchApp(page);
  await page.evaluate(count => window.preview.seedHistory({ rideCount: count }), rideCount);
  await launchApp(page);
}

function listStoredRides(page) {
  return page.evaluate(() => window.preview.services.rideStore.listRides());
}

/** From the Rides tab, opens a ride's summary and picks `action` from its menu. */
async function openRideAction(page, rideName, action) {
  await getVisibleText(page, rideName, { exact: true }).click();
  await pressButton(page, 'More actions');
  await pressButton(page, action);
}

/** Presses a button and returns the download that it starts. */
async function downloadWithButton(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return download;
}

module.exports = { downloadWithButton, launchWithHistory, listStoredRides, openRideAction };
