const { expect, openTab, pressButton } = require('./app');
const { rideFor, startRide, stopRide } = require('./recording');

const pressFirstButton = (page, name) => page.getByRole('button', { name }).first().click();

/** Opens a screen with the first button named `name`, runs `visitScreen` on it and goes back. */
async function visit(page, name, visitScreen) {
  await pressFirstButton(page, name);
  await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await visitScreen?.();
  await pressButton(page, 'Back');
}

/** Records a ride, and leaves its summary open. */
async function recordRide(page) {
  await startRide(page);
  await rideFor(page, 100);
  await stopRide(page);
  await expect(page.getByRole('button', { name: 'Replay', exact: true })).toBeVisible();
}

async function visitRideScreens(page) {
  await visit(page, 'Open full map');
  await visit(page, /^Replay$/);
  await visit(page, 'Tire view');
  await visit(page, /Accuracy/);
  await visit(page, /^\d+\s*Corners?$/, () => visit(page, /^1 · /));
}

async function visitSampleRide(page) {
  await visitRideScreens(page);
  await visit(page, /Braking/, () => visit(page, /\d\.\d\d g/));
  await visit(page, /Wheelie/);
}

/**
 * Records two rides over one road, then opens the screens of the Rides, Corners and Settings tabs.
 * It submits no form.
 */
async function tourApp(page) {
  await recordRide(page);
  await pressButton(page, 'Back');
  await recordRide(page);
  await visitRideScreens(page);
  for (const menuItem of ['Crop', 'Export']) {
    await pressButton(page, 'More actions');
    await visit(page, new RegExp(`^${menuItem}$`));
  }
  await pressButton(page, 'Back');

  await openTab(page, 'Corners');
  await visit(page, /^Corner map$/);
  await visit(page, /2 passes/, () => visit(page, 'Compare passes'));

  await openTab(page, 'Settings');
  await visit(page, /^Account/);
  await visit(page, /^Privacy zones/, () => visit(page, 'Add a zone'));
  await visit(page, /^Backup and restore/);
  await visit(page, /sample ride/i, () => visitSampleRide(page));
  await visit(page, /^Safety notice/);
  await visit(page, /^Licences/);
}

module.exports = { recordRide, tourApp };
