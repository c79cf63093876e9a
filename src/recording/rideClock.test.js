import { createFakeDevice } from '../../test/createFakeDevice';
import { createRideClock, createSampleTimeConverter } from './rideClock';

const HOUR_MS = 3600000;

function setUp(initialT = 0) {
  const { clock } = createFakeDevice();
  const rideClock = createRideClock(clock, initialT);
  const convert = createSampleTimeConverter(rideClock);
  const convertNextSample = (intervalMs, sensorOffsetMs = 0) => {
    clock.advance(intervalMs);
    return convert(clock.now() + sensorOffsetMs);
  };
  return { clock, convert, convertNextSample };
}

describe('createSampleTimeConverter', () => {
  it('counts on from the resume time', () => {
    const { convertNextSample } = setUp(5000);

    expect(convertNextSample(10)).toBe(5010);
  });

  it.each([HOUR_MS, 400, -400, -HOUR_MS])('removes a wall-clock step of %d ms', stepMs => {
    const { clock, convertNextSample } = setUp();
    convertNextSample(10);

    clock.stepWallClock(stepMs);

    expect([convertNextSample(10), convertNextSample(10)]).toEqual([20, 30]);
  });

  it('keeps a real gap between samples', () => {
    const { convertNextSample } = setUp();
    convertNextSample(10);

    expect(convertNextSample(3000)).toBe(3010);
  });

  it('keeps a gap during which the wall clock stepped', () => {
    const { clock, convertNextSample } = setUp();
    convertNextSample(10);

    clock.stepWallClock(-HOUR_MS);

    expect(convertNextSample(3000)).toBe(3010);
  });

  it('keeps the measurement time of a sample that arrives late', () => {
    const { clock, convert, convertNextSample } = setUp();
    convertNextSample(10);
    const measuredAt = clock.now() + 500;

    clock.advance(8000);

    expect(convert(measuredAt)).toBe(510);
  });

  it('converts a sample that was queued before the step', () => {
    const { clock, convert, convertNextSample } = setUp();
    convertNextSample(10);
    clock.advance(200);
    const measuredAt = clock.now();

    clock.stepWallClock(-HOUR_MS);

    expect([convert(measuredAt), convertNextSample(10)]).toEqual([210, 220]);
  });

  it('keeps the time of a deep sleep, in which the monotonic clock stops', () => {
    const { clock, convertNextSample } = setUp();
    convertNextSample(10);

    clock.stepWallClock(600000);

    expect([convertNextSample(300), convertNextSample(10)]).toEqual([600310, 600320]);
  });

  it('keeps the measurement times of a batch that is delivered after a deep sleep', () => {
    const { clock, convert, convertNextSample } = setUp();
    convertNextSample(10);
    const batchTimestamps = [10, 20, 5000].map(offsetMs => clock.now() + offsetMs);

    clock.advance(300);
    clock.stepWallClock(5000);

    expect(batchTimestamps.map(convert)).toEqual([20, 30, 5010]);
  });

  it('accepts a sensor whose clock is hours from the wall clock', () => {
    const { convertNextSample } = setUp();

    const sampleTs = [10, 10, 500].map(intervalMs => convertNextSample(intervalMs, -5 * HOUR_MS));

    expect(sampleTs).toEqual([10, 20, 520]);
  });
});
