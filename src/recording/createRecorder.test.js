import { createRecorderHarness, readTimestamps } from '../../test/createRecorderHarness';
import { waitForPendingWork } from '../../test/createSensorFeed';
import { updateSettings } from '../storage/settingsStorage';

const HOUR_MS = 3600000;

async function startRecording() {
  const harness = createRecorderHarness();
  await harness.startRide();
  return harness;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe('start', () => {
  it('stores the ride before any sample arrives', async () => {
    const { recorder, clock, getRide } = createRecorderHarness();

    await recorder.start({ firmMount: true });

    expect(await getRide()).toMatchObject({
      id: recorder.getState().rideId,
      name: 'Morning ride',
      state: 'recording',
      startedAt: clock.now(),
      firmMount: true,
    });
  });

  it('starts one ride on a double tap', async () => {
    const { startRide, rideStore } = createRecorderHarness();

    await Promise.all([startRide(), startRide()]);

    expect(await rideStore.listRides()).toHaveLength(1);
  });

  it.each([
    ['location_denied', ({ permissions }) => permissions.setStatus({ location: 'denied' })],
    [
      'location_approximate',
      ({ permissions }) => permissions.setStatus({ location: 'approximate' }),
    ],
    ['motion_denied', ({ permissions }) => permissions.setStatus({ motion: 'denied' })],
    [
      'no_motion_sensors',
      ({ motionSensor }) => motionSensor.setAvailability({ hasGyroscope: false }),
    ],
    ['low_storage', ({ fileSystem }) => fileSystem.setFreeBytes(99e6)],
  ])('is blocked by %s', async (expectedBlocker, arrange) => {
    const harness = createRecorderHarness();
    arrange(harness);

    const blockers = await harness.startRide();

    expect(blockers).toEqual([expectedBlocker]);
    expect(await harness.rideStore.listRides()).toEqual([]);
  });

  it('needs neither background location nor notifications', async () => {
    const { permissions, recorder, startRide } = createRecorderHarness();
    permissions.setStatus({ backgroundLocation: 'denied', notifications: 'denied' });

    await startRide();

    expect(recorder.getState().status).toBe('recording');
  });

  it('leaves no ride behind when the background task is refused', async () => {
    const { backgroundTask, recorder, rideStore, startRide } = createRecorderHarness();
    backgroundTask.setStartError(new Error('Task start timed out'));

    await expect(startRide()).rejects.toThrow('Task start timed out');

    expect(await rideStore.listRides()).toEqual([]);
    expect(recorder.getState().status).toBe('idle');
  });
});

describe('stop', () => {
  it('leaves the ride ready for processing', async () => {
    const { recorder, feed, clock, getRide } = await startRecording();
    await feed.ride(5000);

    await recorder.stop();

    const ride = await getRide();
    expect(ride).toMatchObject({ state: 'processing', endedAt: clock.now(), endReason: null });
    expect(recorder.getState()).toEqual({ status: 'idle', rideId: null, finishedRideId: ride.id });
  });

  it('stores every sample, in ride time', async () => {
    const { recorder, feed, readRecording } = await startRecording();
    await feed.ride(2500, { intervalMs: 500 });

    await recorder.stop();

    const { accelerometer, gyroscope, fixes } = await readRecording();
    expect(await readTimestamps(accelerometer)).toEqual([500, 1000, 1500, 2000, 2500]);
    expect(await readTimestamps(gyroscope)).toEqual([500, 1000, 1500, 2000, 2500]);
    expect([...fixes.timestampMs]).toEqual([1000, 2000]);
  });

  it('releases the sensors, the background task and the lock screen', async () => {
    const harness = await startRecording();

    await harness.recorder.stop();

    expect(harness.motionSensor.getSubscriberCount()).toBe(0);
    expect(harness.positionSensor.getSubscriberCount()).toBe(0);
    expect(await harness.backgroundTask.isRunning()).toBe(false);
    expect(harness.lockScreen.getContent()).toBeNull();
  });

  it('can be repeated after the ride could not be marked as ended', async () => {
    const { recorder, rideStore, feed, clock, getRide } = await startRecording();
    await feed.ride(2000);
    const expectedEndedAt = clock.now();
    jest.spyOn(rideStore, 'updateRide').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(recorder.stop()).rejects.toThrow('ENOSPC');
    expect(recorder.getState().status).toBe('save_failed');

    clock.advance(60000);
    await recorder.stop();

    expect(await getRide()).toMatchObject({ state: 'processing', endedAt: expectedEndedAt });
  });
});

describe('flushing', () => {
  const getStoredT = harness =>
    harness.rideStore.getLastSampleT(harness.recorder.getState().rideId);

  it.each([
    ['the app leaves the foreground', ({ appState }) => appState.setActive(false)],
    ['the background task expires', ({ backgroundTask }) => backgroundTask.emitExpiration()],
  ])('writes the buffer and keeps recording when %s', async (_, trigger) => {
    const harness = await startRecording();
    await harness.feed.ride(500);

    trigger(harness);
    await waitForPendingWork();

    expect(await getStoredT(harness)).toBe(500);
    expect(harness.recorder.getState().status).toBe('recording');
  });

  it('continues after one failed write', async () => {
    const harness = await startRecording();
    await harness.feed.ride(2000);

    jest.spyOn(harness.fileSystem, 'appendBytes').mockRejectedValueOnce(new Error('EIO'));
    await harness.feed.ride(8000);

    expect(harness.recorder.getState().status).toBe('recording');
    expect(await getStoredT(harness)).toBeGreaterThan(8000);
  });
});

describe('a wall-clock step', () => {
  it.each([HOUR_MS, -HOUR_MS])('of %d ms changes neither samples nor duration', async stepMs => {
    const { recorder, feed, clock, getRide, readRecording } = await startRecording();
    await feed.ride(2000);

    clock.stepWallClock(stepMs);
    await feed.ride(2000);
    await recorder.stop();

    const { accelerometer, fixes } = await readRecording();
    expect((await readTimestamps(accelerometer)).slice(98, 102)).toEqual([1980, 2000, 2020, 2040]);
    expect([...fixes.timestampMs]).toEqual([1000, 2000, 3000, 4000]);
    expect(await getRide()).toMatchObject({ startedAt: clock.now() - 4000, endedAt: clock.now() });
  });

  it('leaves the elapsed time on the lock screen unchanged', async () => {
    const { feed, clock, lockScreen } = await startRecording();

    clock.stepWallClock(HOUR_MS);
    await feed.ride(2000);

    expect(clock.now() - lockScreen.getContent().startedAt).toBe(2000);
  });
});

describe('a deep sleep', () => {
  it('stays in the ride as a gap between samples and fixes', async () => {
    const { startRide, feed, clock, recorder, getRide, readRecording } = createRecorderHarness();
    await startRide();
    const { startedAt } = await getRide();
    await feed.ride(3000);

    // The monotonic clock counts only the time that the phone takes to suspend and resume.
    clock.advance(500);
    clock.stepWallClock(599500);
    await feed.ride(3000);
    await recorder.stop();

    const { accelerometer, fixes } = await readRecording();
    expect((await readTimestamps(accelerometer)).slice(149, 151)).toEqual([3000, 603020]);
    expect([...fixes.timestampMs.slice(2, 4)]).toEqual([3000, 604000]);
    expect(await getRide()).toMatchObject({ startedAt, endedAt: startedAt + 606000 });
  });
});

describe('the lock screen', () => {
  it('shows the start time and no distance at first', async () => {
    const { lockScreen, clock } = await startRecording();

    expect(lockScreen.getContent()).toEqual({
      startedAt: clock.now(),
      title: 'Recording your ride',
      distanceText: expect.stringMatching(/^0\.0\skm$/),
    });
  });

  it.each([
    ['metric', /^2\.0\skm$/],
    ['imperial', /^1\.2\smi$/],
  ])('shows 100 s at 20 m/s in %s units while the phone is locked', async (units, expectedText) => {
    const { keyValueStore, startRide, appState, feed, lockScreen } = createRecorderHarness();
    await updateSettings(keyValueStore, { units });
    await startRide();

    appState.setActive(false);
    await feed.ride(101000);

    expect(lockScreen.getContent().distanceText).toMatch(expectedText);
  });

  it('is shown again when the app returns after the system removed it', async () => {
    const { appState, lockScreen } = await startRecording();
    await lockScreen.hide();

    appState.setActive(true);

    expect(lockScreen.getContent()).not.toBeNull();
  });
});

describe('getLiveStatus', () => {
  it('reports the elapsed time and a good signal', async () => {
    const { recorder, feed } = await startRecording();

    await feed.ride(3000);

    expect(recorder.getLiveStatus()).toEqual({ elapsedMs: 3000, gpsQuality: 'good' });
  });

  it('reports a search after more than 5 s without a fix', async () => {
    const { recorder, feed } = await startRecording();
    await feed.ride(3000);

    await feed.ride(6000, { hasFixes: false });

    expect(recorder.getLiveStatus().gpsQuality).toBe('searching');
  });
});
