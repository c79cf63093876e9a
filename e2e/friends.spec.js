const { randomUUID } = require('node:crypto');
const { expect, getVisibleText, launchApp, openTab, pressButton, test } = require('./support/app');
const { API_URL, PREVIEW_ORIGIN } = require('./support/environment');
const { createFriendship, createRider } = require('./support/riders');
const { recordRide, tourApp } = require('./support/tour');

const API_HOST = new URL(API_URL).host;
const PREVIEW_HOST = new URL(PREVIEW_ORIGIN).host;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Returns a set that collects the host of every request and websocket of `page`. */
function collectHosts(page) {
  const hosts = new Set();
  const addHost = connection => {
    const { host } = new URL(connection.url());
    // Data and blob URLs have no host.
    if (host) {
      hosts.add(host);
    }
  };
  page.context().on('request', addHost);
  page.on('websocket', addHost);
  return hosts;
}

/** Submits the form that the Friends tab's `buttonName` opens. */
async function submitCredentials(page, buttonName, { handle, password }) {
  await openTab(page, 'Friends');
  await pressButton(page, buttonName);
  await page.getByLabel('Handle', { exact: true }).fill(handle);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, buttonName);
}

async function signIn(page, { account, password }) {
  await submitCredentials(page, 'Sign in', { handle: account.handle, password });
  await expect(getButton(page, 'Your account')).toBeVisible();
}

/** Signs up in the app, and resolves to the handle once the event stream is ready. */
async function launchAndSignUp(page, name) {
  const handle = `${name}_${randomUUID().slice(0, 6)}`;
  await launchApp(page);
  const firstEvent = page
    .waitForEvent('websocket', socket => new URL(socket.url()).host === API_HOST)
    .then(socket => socket.waitForEvent('framereceived'));
  await submitCredentials(page, 'Create account', { handle, password: randomUUID() });
  await firstEvent;
  await expect(getVisibleText(page, 'Who do you ride with?')).toBeVisible();
  return handle;
}

test('acceptance 8: signed out, a ride has no Share button and Friends prompts sign-in', async ({
  page,
}) => {
  await launchApp(page);
  await recordRide(page);

  await expect(getButton(page, 'More actions')).toBeVisible();
  await expect(getButton(page, 'Share')).toHaveCount(0);

  await pressButton(page, 'Back');
  await openTab(page, 'Friends');
  await expect(getVisibleText(page, /^Sign in to add friends/)).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('two riders become friends, and each sees the other act without refreshing', async ({
  page,
  browser,
}) => {
  const otherPage = await (await browser.newContext()).newPage();
  const senderHandle = await launchAndSignUp(page, 'sender');
  const recipientHandle = await launchAndSignUp(otherPage, 'recipient');

  await page.getByLabel('Find a rider by handle').fill(recipientHandle);
  await pressButton(page, `Add ${recipientHandle}`);
  await expect(getVisibleText(page, 'Request sent')).toBeVisible();
  await pressButton(otherPage, `Accept ${senderHandle}`);
  await expect(getVisibleText(page, 'Your friend', { exact: true })).toBeVisible();
  await expect(getVisibleText(otherPage, 'No shared rides yet')).toBeVisible();

  await pressButton(page, `Remove ${recipientHandle}`);
  await pressButton(page, 'Remove');
  await expect(getVisibleText(otherPage, 'Who do you ride with?')).toBeVisible();
  await otherPage.context().close();
});

test("sign-up with a taken handle shows the server's message", async ({ page }) => {
  const { account } = await createRider('taken');
  await launchApp(page);

  await submitCredentials(page, 'Create account', {
    handle: account.handle,
    password: randomUUID(),
  });

  await expect(page.getByRole('alert')).toHaveText('That handle is taken. Try another.');
  await expect(page.getByLabel('Handle', { exact: true })).toBeFocused();
});

test('deleting the account on another phone signs this one out', async ({ page }) => {
  const rider = await createRider('leaver');
  await launchApp(page);
  await signIn(page, rider);

  await rider.apiClient.deleteAccount();

  await expect(getVisibleText(page, 'You were signed out')).toBeVisible();
});

test('signed out, a tour of the app sends nothing', async ({ page }) => {
  const hosts = collectHosts(page);
  await launchApp(page);

  await tourApp(page);
  await openTab(page, 'Friends');
  await pressButton(page, 'Sign in');
  await page.getByLabel('Handle', { exact: true }).fill('rider');
  await pressButton(page, 'Forgot your password?');
  await expect(getButton(page, 'Send code')).toBeVisible();

  expect(hosts).toEqual(new Set([PREVIEW_HOST]));
});

test('signed in, a tour of the app contacts no host but the API', async ({ page }) => {
  const [rider, friend] = await Promise.all([createRider('tourer'), createRider('friend')]);
  await createFriendship(rider, friend);
  const hosts = collectHosts(page);
  await launchApp(page);
  await signIn(page, rider);
  await openTab(page, 'Rides');

  await tourApp(page);
  await openTab(page, 'Rides');
  await page
    .getByRole('button', { name: /Distance/ })
    .first()
    .click();
  await pressButton(page, 'Share');
  await page.getByRole('checkbox', { name: friend.account.handle }).click();
  await pressButton(page, 'Share with 1 friend');
  await expect(getVisibleText(page, 'Ride shared')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Friends');
  await page.getByRole('radio', { name: 'Shared by you' }).click();
  await page.getByRole('button', { name: /Distance/ }).click();
  await expect(getVisibleText(page, /^As your friends see it/)).toBeVisible();

  expect(hosts).toEqual(new Set([PREVIEW_HOST, API_HOST]));
});
