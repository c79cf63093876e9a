import { buildRouteRide } from '../../test/buildRouteRide';
import { SERIES_FLAGS } from '../analysis/seriesFlags';
import { getDistanceM, getLocalOffset, offsetPosition } from '../geo/geodesy';
import { buildSharedRide } from './buildSharedRide';
import { getHiddenCircles } from './hiddenCircles';
import { doesTrackTouchCircle } from './markCrossingLines';
import { decodeSharedTrack } from './sharedTrack';
import { trimRide } from './trimRide';

const HOME = { lat: 46, lon: 10 };
const NO_OFFSET = { eastM: 0, northM: 0 };
const STARTED_AT = Date.UTC(2026, 5, 1, 9);
const STORED_RIDE = {
  id: 'ride-1',
  name: 'Morning ride',
  startedAt: STARTED_AT,
  firmMount: true,
  accuracyScore: 90,
  maxLeanRightAt: HOME,
};

// At 20 m/s a sample is 2 m long. 300 m of trim, 150 m of offset room and the 5 m margin hide 455 m.
const buildStraightRide = (lengthM = 5000, origin = HOME) =>
  buildRouteRide(origin, [
    [0, 0],
    [lengthM, 0],
  ]);

const buildLoopRide = () =>
  buildRouteRide(HOME, [
    [0, 0],
    [2000, 0],
    [0, 0],
    [0, 3000],
  ]);

function buildZone(eastM, northM, radiusM) {
  return { ...offsetPosition(HOME, { eastM, northM }), radiusM, offset: NO_OFFSET };
}

function buildCorner(startT, endT, changes) {
  const speeds = { entrySpeed: 20, apexSpeed: 18, exitSpeed: 21 };
  const times = { startT, turnInT: startT, apexT: (startT + endT) / 2, throttleOnT: null, endT };
  return { id: 7, direction: 'left', maxLeanDeg: 30, path: [], ...speeds, ...times, ...changes };
}

function shareRide({ series, ride }, { corners = [], ...privacy } = {}) {
  const circles = getHiddenCircles(ride, {
    trimM: 300,
    endpointOffset: NO_OFFSET,
    zones: [],
    ...privacy,
  });
  return buildSharedRide(STORED_RIDE, series, trimRide({ series, corners, circles }));
}

/** The east coordinates of each section's ends, to the nearest 10 m. */
function getSectionSpans({ track }) {
  const getEastM = point => Math.round(getLocalOffset(HOME, point).eastM / 10) * 10;
  return decodeSharedTrack(track).map(section => [getEastM(section[0]), getEastM(section.at(-1))]);
}

describe('track', () => {
  it('removes the trim distance plus 150 m at both ends', () => {
    expect(getSectionSpans(shareRide(buildStraightRide()))).toEqual([[460, 4540]]);
  });

  it('moves both cuts by the secret offset', () => {
    const shared = shareRide(buildStraightRide(), { endpointOffset: { eastM: 100, northM: 0 } });

    expect(getSectionSpans(shared)).toEqual([[560, 4640]]);
  });

  it('splits into separate polylines at a zone', () => {
    const shared = shareRide(buildStraightRide(), { zones: [buildZone(2500, 0, 200)] });

    expect(getSectionSpans(shared)).toEqual([
      [460, 2140],
      [2860, 4540],
    ]);
  });

  it('removes the recorded start from a cropped ride that passes it later', () => {
    const { series, ride } = buildStraightRide();
    const recordedStartAt = offsetPosition(HOME, { eastM: 2500, northM: 0 });

    const shared = shareRide({ series, ride: { ...ride, recordedStartAt } });

    expect(getSectionSpans(shared)).toEqual([
      [460, 2040],
      [2960, 4540],
    ]);
  });

  it('leaves out positions bridged through a GPS gap', () => {
    const route = buildStraightRide();
    route.series.flags.fill(SERIES_FLAGS.GPS_GAP, 0, 500);

    expect(getSectionSpans(shareRide(route))).toEqual([[1000, 4540]]);
  });

  it('draws no line through a zone that lies between two consecutive samples', () => {
    const route = buildRouteRide(
      HOME,
      [
        [0, 0],
        [10000, 0],
      ],
      10000,
    );

    const shared = shareRide(route, { zones: [buildZone(4500, 0, 100)] });

    expect(getSectionSpans(shared)).toEqual([
      [2000, 3000],
      [6000, 8000],
    ]);
  });

  it('keeps every sample where a one-second chord would cut a circle', () => {
    const arc = Array.from({ length: 33 }, (_, step) => [
      251 * Math.cos(step * 0.04),
      251 * Math.sin(step * 0.04),
    ]);
    const { series } = buildRouteRide(HOME, arc, 100);
    const circle = { ...HOME, radiusM: 250 };

    const { sections } = trimRide({ series, corners: [], circles: [circle] });

    expect(sections[0].slice(0, 11)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it('trims a ride across the 180th meridian like any other', () => {
    const origin = { lat: -16.8, lon: 179.998 };

    const shared = shareRide(buildStraightRide(5000, origin));

    const [section] = decodeSharedTrack(shared.track);
    expect(getDistanceM(origin, section[0])).toBeCloseTo(458, -1);
    expect(shared.summary.distanceM).toBeCloseTo(5000 - 2 * 458, -1);
  });

  it('is null when the whole ride is hidden', () => {
    expect(shareRide(buildStraightRide(900))).toBeNull();
  });
});

describe('summary', () => {
  it('holds only the listed fields', () => {
    const shared = shareRide(buildStraightRide());

    expect(Object.keys(shared)).toEqual(['summary', 'track', 'corners']);
    expect(Object.keys(shared.summary).sort()).toEqual([
      'accuracyScore',
      'distanceM',
      'durationS',
      'endedAt',
      'firmMount',
      'maxLeanLeftAt',
      'maxLeanLeftDeg',
      'maxLeanRightAt',
      'maxLeanRightDeg',
      'maxSpeedMps',
      'name',
      'startedAt',
    ]);
  });

  it('starts its clock at the first retained point', () => {
    const { summary, track } = shareRide(buildStraightRide());

    expect(summary.startedAt).toBe(STARTED_AT + (458 / 20) * 1000);
    expect(summary.endedAt).toBe(STARTED_AT + (4542 / 20) * 1000);
    expect(track[0].timestampMs[0]).toBe(0);
  });

  it('leaves the distance and time inside a zone out of the totals', () => {
    const { summary } = shareRide(buildStraightRide(), { zones: [buildZone(2500, 0, 200)] });

    expect(summary.distanceM).toBe(5000 - 2 * 458 - 2 * 358);
    expect(summary.durationS).toBe(Math.round(summary.distanceM / 20));
  });

  it('ignores the max lean and speed of a loop that passes home mid-ride', () => {
    const route = buildLoopRide();
    const homeIndex = 2000;
    route.series.leanDeg[homeIndex] = 45;
    route.series.speedMps[homeIndex] = 40;
    route.series.leanDeg[500] = 25;

    const { summary, track } = shareRide(route);

    expect(summary).toMatchObject({ maxLeanRightDeg: 25, maxSpeedMps: 20, maxLeanLeftAt: null });
    expect(getDistanceM(HOME, summary.maxLeanRightAt)).toBeCloseTo(1000, -1);
    expect(doesTrackTouchCircle(decodeSharedTrack(track), { ...HOME, radiusM: 450 })).toBe(false);
  });

  it('takes no max lean from a phone that is being handled', () => {
    const route = buildStraightRide();
    route.series.leanDeg[1000] = -80;
    route.series.flags[1000] = SERIES_FLAGS.NOT_RIDING;
    route.series.leanDeg[1200] = -30;

    expect(shareRide(route).summary.maxLeanLeftDeg).toBe(30);
  });
});

describe('corners', () => {
  const FIRST_RETAINED_T = 22900;

  it('are timed from the first retained point and carry no id or path', () => {
    const corners = [buildCorner(60000, 64000, { throttleOnT: 63000 })];

    expect(shareRide(buildStraightRide(), { corners }).corners).toEqual([
      {
        direction: 'left',
        startT: 60000 - FIRST_RETAINED_T,
        turnInT: 60000 - FIRST_RETAINED_T,
        apexT: 62000 - FIRST_RETAINED_T,
        throttleOnT: 63000 - FIRST_RETAINED_T,
        endT: 64000 - FIRST_RETAINED_T,
        maxLeanDeg: 30,
        entrySpeed: 20,
        apexSpeed: 18,
        exitSpeed: 21,
      },
    ]);
  });

  it.each([
    ['starts in a hidden section', buildCorner(22000, 28000)],
    ['turns in within a hidden section', buildCorner(23000, 28000, { turnInT: 22500 })],
    ['ends in a hidden section', buildCorner(224000, 229000)],
    ['spans a zone', buildCorner(100000, 150000)],
  ])('leave out one that %s', (_, corner) => {
    const options = { corners: [corner], zones: [buildZone(2500, 0, 200)] };

    expect(shareRide(buildStraightRide(), options).corners).toEqual([]);
  });

  it('have a track point at the apex', () => {
    const shared = shareRide(buildStraightRide(), { corners: [buildCorner(60000, 64600)] });

    expect(shared.track[0].timestampMs).toContain(shared.corners[0].apexT);
  });
});

it.each([undefined, NaN, null])('refuses a trim distance of %p', trimM => {
  expect(() => shareRide(buildStraightRide(), { trimM })).toThrow('must be finite');
});
