const fs = require('node:fs');
const path = require('node:path');
const { expect, getVisibleText, launchApp, openTab, pressButton, test } = require('./support/app');
const { downloadWithButton, launchWithHistory, listStoredRides } = require('./support/storedRides');

const FIXTURE_BYTES = fs.readFileSync(path.join(__dirname, '../test/fixtures/backup-format-1.zip'));

/** From the empty Rides list, opens the backup screen and picks a file with these bytes. */
async function restoreFromEmptyList(page, buffer) {
  await pressButton(page, 'Restore from a backup');
  await expect(getVisibleText(page, 'Bring your rides along')).toBeVisible();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a backup');
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

/** Segment ids belong to one install, so they are left out. */
async function listBests(page) {
  const { segments } = await page.evaluate(() =>
    window.preview.services.segmentStore.listSegments({ minPassCount: 2 }),
  );
  return segments
    .map(({ id, ...segment }) => segment)
    .sort((first, second) => first.centreLat - second.centreLat);
}

test('a backup restored into an empty install gives equal rides and bests', async ({
  page,
  browser,
}) => {
  await launchWithHistory(page, 3);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Backup and restore/ }).click();
  const download = await downloadWithButton(page, 'Back up now');
  await expect(getVisibleText(page, 'Backup saved')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, /^Last backup/)).toBeVisible();

  const newPhone = await browser.newPage();
  await launchApp(newPhone);
  await restoreFromEmptyList(newPhone, fs.readFileSync(await download.path()));
  await pressButton(newPhone, 'See your rides');
  await expect(getVisibleText(newPhone, 'Lake loop after work')).toBeVisible();
  await launchApp(newPhone);

  const expectedBests = await listBests(page);
  expect(expectedBests.length).toBeGreaterThan(10);
  expect(await listBests(newPhone)).toEqual(expectedBests);
  expect(await listStoredRides(newPhone)).toEqual(await listStoredRides(page));
  await newPhone.close();
});

test('the ride in a backup of format 1 opens', async ({ page }) => {
  await launchApp(page);

  await restoreFromEmptyList(page, FIXTURE_BYTES);
  await pressButton(page, 'See your rides');
  await getVisibleText(page, 'Großglockner').click();

  await expect(page.getByRole('button', { name: '2 corners' })).toBeVisible();
});

test('a truncated backup is refused with its cause and changes nothing', async ({ page }) => {
  await launchApp(page);

  await restoreFromEmptyList(page, FIXTURE_BYTES.subarray(0, 20000));

  await expect(page.getByRole('alert')).toContainText('This file is incomplete');
  expect(await listStoredRides(page)).toEqual([]);
});
