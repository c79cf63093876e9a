import { createRecorderHarness, readTimestamps } from '../../test/createRecorderHarness';
import { waitForPendingWork } from '../../test/createSensorFeed';

const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;
const PARKED = { speedMps: 0, intervalMs: MINUTE_MS };

async function recordTenSeconds() {
  const harness = createRecorderHarness();
  await harness.startRide();
  await harness.feed.ride(10000);
  return harness;
}

async function expectRideKept(harness, endReason) {
  await waitForPendingWork();
  const ride = await harness.getRide();
  expect(ride).toMatchObject({ state: 'processing', endReason });
  expect(await harness.rideStore.getLastSampleT(ride.id)).toBeGreaterThanOrEqual(9000);
  expect(harness.recorder.getState().finishedRideId).toBe(ride.id);
  expect(await harness.backgroundTask.isRunning()).toBe(false);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe('a ride ends and is kept', () => {
  it('when free storage falls under 50 MB', async () => {
    const harness = await recordTenSeconds();

    harness.fileSystem.setFreeBytes(49e6);
    await harness.feed.ride(30000);

    await expectRideKept(harness, 'storage_full');
  });

  it('when writes keep failing', async () => {
    const harness = await recordTenSeconds();

    jest.spyOn(harness.fileSystem, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));
    await harness.feed.ride(4000);

    await expectRideKept(harness, 'storage_full');
  });

  it('when the position watch loses its permission', async () => {
    const harness = await recordTenSeconds();

    harness.positionSensor.emitError('permission_denied');

    await expectRideKept(harness, 'permission_revoked');
  });

  it('when the rider returns from turning off precise location', async () => {
    const harness = await recordTenSeconds();

    harness.permissions.setStatus({ location: 'approximate' });
    harness.appState.setActive(true);

    await expectRideKept(harness, 'permission_revoked');
  });

  it('when a motion sensor fails', async () => {
    const harness = await recordTenSeconds();

    harness.motionSensor.emitError(new Error('Gyroscope unavailable'));

    await expectRideKept(harness, 'interrupted');
  });

  it('after two hours stationary', async () => {
    const harness = await recordTenSeconds();

    await harness.feed.ride(2 * HOUR_MS, PARKED);

    await expectRideKept(harness, 'stationary');
  });

  it('after two hours in a garage without a fix', async () => {
    const harness = await recordTenSeconds();

    await harness.feed.ride(2 * HOUR_MS, { ...PARKED, hasFixes: false });

    await expectRideKept(harness, 'stationary');
  });

  it('at 24 hours, with no sample past the limit', async () => {
    const harness = await recordTenSeconds();

    await harness.feed.ride(25 * HOUR_MS, { intervalMs: 10 * MINUTE_MS });

    await expectRideKept(harness, 'duration_limit');
    const timestamps = await readTimestamps((await harness.readRecording()).accelerometer);
    expect(timestamps.at(-1)).toBe(10000 + 24 * HOUR_MS - 10 * MINUTE_MS);
  });
});

describe('a ride continues', () => {
  it('through two stops of 119 minutes', async () => {
    const { feed, recorder } = await recordTenSeconds();

    await feed.ride(119 * MINUTE_MS, PARKED);
    await feed.ride(10000);
    await feed.ride(119 * MINUTE_MS, PARKED);

    expect(recorder.getState().status).toBe('recording');
  });

  it('while the position is unavailable', async () => {
    const { positionSensor, recorder } = await recordTenSeconds();

    positionSensor.emitError('unavailable');
    await waitForPendingWork();

    expect(recorder.getState().status).toBe('recording');
  });

  it('when the free storage cannot be read', async () => {
    const { fileSystem, feed, recorder } = await recordTenSeconds();

    jest.spyOn(fileSystem, 'getFreeBytes').mockRejectedValue(new Error('EIO'));
    await feed.ride(30000);

    expect(recorder.getState().status).toBe('recording');
  });
});
