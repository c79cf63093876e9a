const { expect, openTab, pressButton } = require('./app');
const { rideFor, startRide, stopRide } = require('./recording');

const pressFirstButton = (page, name) => page.getByRole('button', { name }).first().click();

/**
 * Returns `visit(name, visitChildren)`, which opens a screen with the first button named `name`,
 * inspects it, runs `visitChildren` and goes back.
 */
function createVisitor(page, inspectScreen) {
  return async function visit(name, visitChildren) {
    await pressFirstButton(page, name);
    await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await inspectScreen();
    await visitChildren?.();
    await pressButton(page, 'Back');
  };
}

/** Records a ride, and leaves its summary open. */
async function recordRide(page) {
  await startRide(page);
  await rideFor(page, 100);
  await stopRide(page);
  await expect(page.getByRole('button', { name: 'Replay', exact: true })).toBeVisible();
}

async function visitRideScreens(visit) {
  await visit('Open full map');
  await visit(/^Replay$/);
  await visit('Tire view');
  await visit(/Accuracy/);
  await visit(/^\d+\s*Corners?$/, () => visit(/^1 · /));
}

async function visitSampleRide(visit) {
  await visitRideScreens(visit);
  await visit(/Braking/, () => visit(/\d\.\d\d g/));
  await visit(/Wheelie/);
}

/**
 * Records two rides over one road, then opens the screens of every tab.
 * It submits no form, and calls `inspectScreen` on each screen.
 */
async function tourApp(page, inspectScreen = async () => {}) {
  const visit = createVisitor(page, inspectScreen);
  await inspectScreen();
  await visit('Record a ride');
  await recordRide(page);
  await pressButton(page, 'Back');
  await recordRide(page);
  await visitRideScreens(visit);
  for (const menuItem of ['Crop', 'Export']) {
    await pressButton(page, 'More actions');
    await visit(new RegExp(`^${menuItem}$`));
  }
  await pressButton(page, 'Back');
  await inspectScreen();

  await openTab(page, 'Corners');
  await expect(page.getByRole('button', { name: 'Corner map', exact: true })).toBeVisible();
  await inspectScreen();
  await visit(/^Corner map$/);
  await visit(/2 passes/, () => visit('Compare passes'));

  await openTab(page, 'Friends');
  await inspectScreen();

  await openTab(page, 'Settings');
  await inspectScreen();
  await visit(/^Account/);
  await visit(/^Privacy zones/, () => visit('Add a zone'));
  await visit(/^Backup and restore/);
  await visit(/sample ride/i, () => visitSampleRide(visit));
  await visit(/^Safety notice/);
  await visit(/^Licences/);
}

module.exports = { recordRide, tourApp };
