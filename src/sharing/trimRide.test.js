import fc from 'fast-check';
import { buildRouteRide } from '../../test/buildRouteRide';
import { getDistanceM, offsetPosition, wrapDegrees } from '../geo/geodesy';
import { buildSharedRide } from './buildSharedRide';
import { createOffset, getHiddenCircles } from './hiddenCircles';
import { decodeSharedTrack } from './sharedTrack';
import { trimRide } from './trimRide';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 150 };
const STORED_RIDE = { name: 'Ride', startedAt: 0, firmMount: false, accuracyScore: 80 };

const fraction = fc.integer({ min: 0, max: 1000 }).map(value => value / 1000);
const offset = fc.tuple(fraction, fraction).map(fractions => createOffset(...fractions));
const coordinateM = fc.integer({ min: -3000, max: 3000 });
const waypoint = fc.tuple(coordinateM, coordinateM);

const scenario = fc
  .record({
    origin: fc.record({
      lat: fc.integer({ min: -78, max: 78 }),
      lon: fc.oneof(fc.integer({ min: -179, max: 179 }), fc.constant(179.999)),
    }),
    waypoints: fc.array(waypoint, { minLength: 3, maxLength: 6 }),
    speedMps: fc.integer({ min: 25, max: 90 }),
    uncroppedEnds: fc.option(fc.tuple(waypoint, waypoint)),
    trimM: fc.integer({ min: 100, max: 2000 }),
    endpointOffset: offset,
    zones: fc.array(
      fc.record({ center: waypoint, radiusM: fc.integer({ min: 100, max: 1000 }), offset }),
      { maxLength: 4 },
    ),
  })
  .map(buildScenario);

function buildScenario({ origin, waypoints, speedMps, uncroppedEnds, ...privacy }) {
  const toPosition = ([eastM, northM]) => offsetPosition(origin, { eastM, northM });
  const { series, ride } = buildRouteRide(origin, waypoints, speedMps);
  series.leanDeg = series.leanDeg.map((_, index) => 40 * Math.sin(index / 30));
  if (uncroppedEnds) {
    [ride.recordedStartAt, ride.recordedEndAt] = uncroppedEnds.map(toPosition);
  }
  const zones = privacy.zones.map(zone => ({ ...zone, ...toPosition(zone.center) }));
  const endCircles = Object.values(ride).map(end => ({ ...end, radiusM: privacy.trimM }));
  return {
    series,
    circles: getHiddenCircles(ride, { ...privacy, zones }),
    riderCircles: [...zones, ...endCircles],
  };
}

function shareRide({ series, circles }) {
  return buildSharedRide(STORED_RIDE, series, trimRide({ series, corners: [], circles }));
}

/** Runs `assertProperty` on each random ride that has something left to share. */
function assertForSharedRides(assertProperty) {
  const property = fc.property(scenario, input => {
    const shared = shareRide(input);
    fc.pre(shared !== null);
    assertProperty(shared, input);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

// Great-circle distances, so the check shares no geometry with the code under test.
function findPointsInside(points, circles) {
  return points.filter(point => circles.some(c => getDistanceM(point, c) <= c.radiusM));
}

function getLines({ track }) {
  return decodeSharedTrack(track).flatMap(section =>
    section.slice(1).map((to, index) => [section[index], to]),
  );
}

function interpolateLine([from, to]) {
  return Array.from({ length: 11 }, (_, step) => ({
    lat: from.lat + ((to.lat - from.lat) * step) / 10,
    lon: from.lon + (wrapDegrees(to.lon - from.lon) * step) / 10,
  }));
}

it('uploads no coordinate in a zone or within trimM of a recorded or cropped end', () => {
  assertForSharedRides(({ summary, track }, { riderCircles }) => {
    const markers = [summary.maxLeanLeftAt, summary.maxLeanRightAt].filter(Boolean);
    const points = [...decodeSharedTrack(track).flat(), ...markers];

    expect(findPointsInside(points, riderCircles)).toEqual([]);
  });
});

it('draws no line across a zone or an end', () => {
  assertForSharedRides((shared, { riderCircles }) => {
    expect(findPointsInside(getLines(shared).flatMap(interpolateLine), riderCircles)).toEqual([]);
  });
});

it('uploads the same payload whatever the lean and speed in the hidden circles', () => {
  assertForSharedRides((shared, { series, circles, riderCircles }) => {
    const isHidden = index =>
      findPointsInside([{ lat: series.lat[index], lon: series.lon[index] }], riderCircles).length;
    const changedSeries = {
      ...series,
      leanDeg: series.leanDeg.map((lean, index) => (isHidden(index) ? 60 * Math.sign(lean) : lean)),
      speedMps: series.speedMps.map((speed, index) => (isHidden(index) ? 99 : speed)),
    };

    expect(shareRide({ series: changedSeries, circles })).toEqual(shared);
  });
});

it('totals only the time and distance of the uploaded lines', () => {
  assertForSharedRides((shared, { series }) => {
    const durationS = getLines(shared).reduce((sum, [from, to]) => sum + (to.t - from.t) / 1000, 0);
    const expectedDistanceM = durationS * series.speedMps[0];

    expect(Math.abs(shared.summary.durationS - durationS)).toBeLessThan(0.51);
    expect(Math.abs(shared.summary.distanceM - expectedDistanceM)).toBeLessThan(
      20 + 0.01 * expectedDistanceM,
    );
  });
});

it('retains every sample more than 350 m outside all of the circles', () => {
  const property = fc.property(scenario, ({ series, circles, riderCircles }) => {
    const widenedCircles = riderCircles.map(c => ({ ...c, radiusM: c.radiusM + 350 }));

    const { ranges } = trimRide({ series, corners: [], circles });

    const removedPoints = Array.from(series.lat, (lat, index) => ({
      lat,
      lon: series.lon[index],
    })).filter((_, index) => !ranges.some(r => index >= r.start && index < r.end));
    expect(findPointsInside(removedPoints, widenedCircles)).toHaveLength(removedPoints.length);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
