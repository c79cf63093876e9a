const { expect, pressButton } = require('./app');

const getStopButton = page => page.getByRole('button', { name: 'Stop', exact: true });

/** Starts a ride from the Rides tab. The simulated bike then moves only through `rideFor`. */
async function startRide(page, { firmMount = false } = {}) {
  await page.evaluate(() => window.preview.setTimeScale(0));
  await page
    .getByRole('button', { name: /^Record/ })
    .first()
    .click();
  if (firmMount) {
    await page.getByRole('switch', { name: /Firm mount/ }).click();
  }
  await pressButton(page, 'Start');
  await expect(getStopButton(page)).toBeVisible();
}

function rideFor(page, durationS) {
  return page.evaluate(seconds => window.preview.rideFor(seconds), durationS);
}

/** Holds Stop until the recording screen has closed. */
async function stopRide(page) {
  await getStopButton(page).hover();
  await page.mouse.down();
  await expect(getStopButton(page)).toBeHidden();
  await page.mouse.up();
}

/** The newest ride's record, and its notes with times in seconds. */
function readNewestRide(page) {
  return page.evaluate(async () => {
    const { rideStore } = window.preview.services;
    const [ride] = await rideStore.listRides();
    const { notes } = await rideStore.readOverview(ride.id);
    return {
      ...ride,
      notes: notes.map(note => ({ ...note, startS: note.startT / 1000, endS: note.endT / 1000 })),
    };
  });
}

module.exports = { getStopButton, readNewestRide, rideFor, startRide, stopRide };
