import fc from 'fast-check';
import { createFakeFileSystem } from '../../test/createFakeFileSystem';
import { createFakeKeyValueStore } from '../../test/createFakeKeyValueStore';
import { createRecorderHarness, readTimestamps } from '../../test/createRecorderHarness';
import { waitForPendingWork } from '../../test/createSensorFeed';
import { interruptStorage } from '../../test/interruptStorage';
import { updateSettings } from '../storage/settingsStorage';

const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;

/** Records for `durationMs` with every sample flushed, and returns the process to be killed. */
async function recordRide(durationMs = 10000) {
  const harness = createRecorderHarness();
  await harness.startRide();
  await harness.feed.ride(durationMs);
  harness.appState.setActive(false);
  await waitForPendingWork();
  return harness;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe('a killed process', () => {
  it('loses at most 2 s, whenever it is killed and with or without fixes', async () => {
    const killTimeMs = fc.integer({ min: 1, max: 300 }).map(sampleCount => sampleCount * 20);
    const property = fc.asyncProperty(killTimeMs, fc.boolean(), async (durationMs, hasFixes) => {
      const harness = createRecorderHarness();
      await harness.startRide();
      await harness.feed.ride(durationMs, { hasFixes });

      const { accelerometer } = await harness.relaunch(0).readRecording();

      const lastSampleT = (await readTimestamps(accelerometer)).at(-1);
      expect(durationMs - lastSampleT).toBeLessThanOrEqual(2000);
    });

    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  it('resumes the same ride and stores the gap', async () => {
    const { recorder, feed, rideStore, readRecording } = (await recordRide()).relaunch(20000);

    await recorder.recover();
    await feed.ride(5000);
    await recorder.stop();

    const { gaps, accelerometer } = await readRecording();
    expect(await rideStore.listRides()).toHaveLength(1);
    expect(gaps).toEqual([{ startT: 10000, endT: 30000 }]);
    expect((await readTimestamps(accelerometer)).slice(499, 501)).toEqual([10000, 30020]);
  });

  it('shows the distance so far on the lock screen, in the rider’s units', async () => {
    const killedProcess = await recordRide(101000);
    await updateSettings(killedProcess.keyValueStore, { units: 'imperial' });
    const { recorder, lockScreen, getRide } = killedProcess.relaunch(20000);

    await recorder.recover();

    expect(lockScreen.getContent()).toMatchObject({
      startedAt: (await getRide()).startedAt,
      distanceText: expect.stringMatching(/^1\.2\smi$/),
    });
  });

  it('resumes after exactly 30 minutes', async () => {
    const { recorder } = (await recordRide()).relaunch(30 * MINUTE_MS);

    await recorder.recover();

    expect(recorder.getState().status).toBe('recording');
  });

  it('finishes at the last sample after more than 30 minutes', async () => {
    const { recorder, getRide } = (await recordRide()).relaunch(30 * MINUTE_MS + 1);

    await recorder.recover();

    const ride = await getRide();
    expect(ride).toMatchObject({ state: 'processing', endReason: 'interrupted' });
    expect(ride.endedAt - ride.startedAt).toBe(10000);
    expect(recorder.getState()).toMatchObject({ status: 'idle', finishedRideId: ride.id });
  });

  it('resumes a ride during which the wall clock was corrected by an hour', async () => {
    const killedProcess = await recordRide();
    killedProcess.clock.stepWallClock(HOUR_MS);
    await killedProcess.feed.ride(5000);
    const { recorder } = killedProcess.relaunch(20000);

    await recorder.recover();

    expect(recorder.getLiveStatus().elapsedMs).toBe(35000);
  });

  it('keeps ride time increasing when the wall clock was set back meanwhile', async () => {
    const { recorder } = (await recordRide()).relaunch(-HOUR_MS);

    await recorder.recover();

    expect(recorder.getLiveStatus().elapsedMs).toBeGreaterThan(10000);
  });

  it.each([
    ['permission_revoked', ({ permissions }) => permissions.setStatus({ location: 'denied' })],
    ['storage_full', ({ fileSystem }) => fileSystem.setFreeBytes(1e6)],
    ['interrupted', ({ backgroundTask }) => backgroundTask.setStartError(new Error('Refused'))],
  ])('finishes with %s when it cannot resume', async (endReason, arrange) => {
    const harness = (await recordRide()).relaunch(20000);
    arrange(harness);

    await harness.recorder.recover();

    expect(await harness.getRide()).toMatchObject({ state: 'processing', endReason });
    expect(harness.motionSensor.getSubscriberCount()).toBe(0);
  });

  it('finishes a ride whose last sample cannot be read', async () => {
    const { recorder, rideStore, getRide } = (await recordRide()).relaunch(20000);
    jest.spyOn(rideStore, 'getLastSampleT').mockRejectedValue(new Error('EIO'));

    await recorder.recover();

    expect(await getRide()).toMatchObject({ state: 'processing', endReason: 'interrupted' });
  });

  it('keeps the ride, whichever write of start, flush or stop the kill interrupts', async () => {
    const recordWholeRide = async ({ startRide, feed, recorder }) => {
      await startRide();
      await feed.ride(3000);
      await recorder.stop();
    };
    const createStorage = () => ({
      fileSystem: createFakeFileSystem(),
      keyValueStore: createFakeKeyValueStore(),
    });
    const uninterrupted = interruptStorage(createStorage(), { writeIndex: Infinity });
    await recordWholeRide(createRecorderHarness(uninterrupted));

    for (let writeIndex = 0; writeIndex < uninterrupted.getWriteCount(); writeIndex++) {
      const storage = createStorage();
      const interrupted = interruptStorage(storage, { writeIndex, writtenFraction: 0.5 });
      const killedProcess = createRecorderHarness(interrupted);
      recordWholeRide(killedProcess);
      await interrupted.killed;
      const expectedRideCount = Number(killedProcess.recorder.getState().rideId !== null);
      const startTimeMs = killedProcess.clock.now() + MINUTE_MS;
      const { recorder, rideStore } = createRecorderHarness({ ...storage, startTimeMs });

      await recorder.recover();
      await recorder.stop();

      const rides = await rideStore.listRides();
      expect(rides.length).toBeGreaterThanOrEqual(expectedRideCount);
      expect(rides.filter(ride => ride.state !== 'processing')).toEqual([]);
    }
  });

  it('resumes only the newest of two unfinished rides', async () => {
    const { recorder, rideStore, clock } = (await recordRide()).relaunch(20000);
    const startedAt = clock.now() - MINUTE_MS;
    await rideStore.createRide({ id: 'older', name: 'Older', startedAt, firmMount: false });

    await recorder.recover();

    const states = (await rideStore.listRides()).map(ride => ride.state);
    expect(states).toEqual(['recording', 'processing']);
    expect(recorder.getState().status).toBe('recording');
  });
});

describe('a launch in the background', () => {
  it('resumes under the service that Android restarted', async () => {
    const { recorder, appState, backgroundTask } = (await recordRide()).relaunch(5000);
    appState.setActive(false);
    backgroundTask.setRunning(true);

    await recorder.recover();

    expect(recorder.getState().status).toBe('recording');
  });

  it('waits for the foreground when no service runs', async () => {
    const { recorder, appState, backgroundTask } = (await recordRide()).relaunch(5000);
    appState.setActive(false);
    const recovery = recorder.recover();
    await waitForPendingWork();
    expect(recorder.getState().status).toBe('idle');

    appState.setActive(true);
    await recovery;

    expect(recorder.getState().status).toBe('recording');
    expect(await backgroundTask.isRunning()).toBe(true);
  });

  it('resumes under a service that Android restarted during the wait', async () => {
    const { recorder, appState, backgroundTask } = (await recordRide()).relaunch(5000);
    appState.setActive(false);
    const recovery = recorder.recover();
    await waitForPendingWork();

    backgroundTask.setRunning(true);
    appState.setActive(true);
    await recovery;

    expect(recorder.getState().status).toBe('recording');
  });

  it('applies the 30-minute rule when the foreground comes', async () => {
    const { recorder, appState, clock, getRide } = (await recordRide()).relaunch(5000);
    appState.setActive(false);
    const recovery = recorder.recover();
    await waitForPendingWork();

    clock.advance(HOUR_MS);
    appState.setActive(true);
    await recovery;

    expect(await getRide()).toMatchObject({ state: 'processing', endReason: 'interrupted' });
  });

  it('stops an orphaned service and its lock screen when no ride is unfinished', async () => {
    const { recorder, backgroundTask, lockScreen } = createRecorderHarness();
    backgroundTask.setRunning(true);
    await lockScreen.show({ startedAt: 0, title: 'Recording your ride', distanceText: '1.0 km' });

    await recorder.recover();

    expect(await backgroundTask.isRunning()).toBe(false);
    expect(lockScreen.getContent()).toBeNull();
  });
});
