import { createFakeDevice } from '../../test/createFakeDevice';
import { createFixAligner } from './createFixAligner';
import { createRideClock } from './rideClock';

function setUp() {
  const { clock } = createFakeDevice();
  const alignedTs = [];
  const rideClock = createRideClock(clock, 0);
  const alignFix = createFixAligner(rideClock, fix => alignedTs.push(fix.timestampMs));
  /** Delivers one fix a second; each is stamped `ageMs` before the wall clock. */
  const deliverFixes = agesMs =>
    agesMs.forEach(ageMs => {
      // In a ride, the motion samples between two fixes read the clock.
      rideClock.getElapsedMs();
      clock.advance(1000);
      alignFix({ timestampMs: clock.now() - ageMs });
    });
  return { clock, alignFix, alignedTs, deliverFixes };
}

describe('createFixAligner', () => {
  it('keeps the measurement time of fixes on the system clock', () => {
    const { alignedTs, deliverFixes } = setUp();

    deliverFixes([300, 300, 300]);

    expect(alignedTs).toEqual([700, 1700, 2700]);
  });

  it.each([18000, -18000, 3600000])('removes a receiver clock offset of %d ms', offsetMs => {
    const { alignedTs, deliverFixes } = setUp();

    deliverFixes([offsetMs, offsetMs, offsetMs]);

    expect(alignedTs).toEqual([1000, 2000, 3000]);
  });

  it('drops a stale first fix', () => {
    const { alignedTs, deliverFixes } = setUp();

    deliverFixes([600000, 0, 0]);

    expect(alignedTs).toEqual([2000, 3000]);
  });

  it('drops a stale first fix from a receiver with a clock offset', () => {
    const { alignedTs, deliverFixes } = setUp();

    deliverFixes([600000, 18000, 18000]);

    expect(alignedTs).toEqual([2000, 3000]);
  });

  it('drops a cached fix that is delivered repeatedly', () => {
    const { alignedTs, deliverFixes } = setUp();

    deliverFixes([60000, 61000, 62000, 0, 0]);

    expect(alignedTs).toEqual([4000, 5000]);
  });

  it.each([60000, -60000])('keeps the latency across a wall-clock step of %d ms', stepMs => {
    const { clock, alignedTs, deliverFixes } = setUp();
    deliverFixes([300, 300]);

    clock.stepWallClock(stepMs);
    deliverFixes([300, 300]);

    expect(alignedTs).toEqual([700, 1700, 2700, 3700]);
  });

  it('ignores a wall-clock step when fixes carry satellite time', () => {
    const { clock, alignedTs, deliverFixes } = setUp();
    deliverFixes([0, 0]);

    clock.stepWallClock(60000);
    deliverFixes([60000, 60000]);

    expect(alignedTs).toEqual([1000, 2000, 3000, 4000]);
  });

  it('keeps the measurement times of fixes that queued behind a busy thread', () => {
    const { clock, alignFix, alignedTs, deliverFixes } = setUp();
    deliverFixes([0, 0]);

    clock.advance(4000);
    [3000, 2000, 1000, 0].forEach(ageMs => alignFix({ timestampMs: clock.now() - ageMs }));

    expect(alignedTs).toEqual([1000, 2000, 3000, 4000, 5000, 6000]);
  });

  it('drops a single fix from the future', () => {
    const { alignedTs, deliverFixes } = setUp();

    deliverFixes([0, 0, -3600000, 0]);

    expect(alignedTs).toEqual([1000, 2000, 4000]);
  });
});
