import { simulateRide } from '../../dev/simulator/simulateRide';
import { buildBend, buildBendCorner, ROAD_ORIGIN } from '../../test/buildCornerRide';
import { simulateHairpinStack } from '../../test/simulateHairpinStack';
import { analyzeRecording } from '../analysis/analyzeRecording';
import { offsetPosition } from '../geo/geodesy';
import { addRidePasses, getRequiredCellIds } from './updateCells';

/** Matches rides, each a list of corners, and returns the corner ids of each segment's passes. */
function groupCornerIds(rides) {
  const cellIds = getRequiredCellIds(rides.flat());
  const cells = new Map(cellIds.map(id => [id, { segments: [], passesBySegmentId: {} }]));
  let segmentNumber = 0;
  rides.forEach((corners, index) =>
    addRidePasses(cells, { id: `${index}`, excludedApexTs: [] }, corners, () => segmentNumber++),
  );
  return [...cells.values()]
    .flatMap(cell => Object.values(cell.passesBySegmentId))
    .map(passes => passes.map(pass => pass.cornerId))
    .sort();
}

/** A ride through hairpins 200 m of road apart, each `{eastM, northM, direction}`. */
const buildHairpins = hairpins =>
  hairpins.map(({ eastM = 0, northM = 0, direction = 'right' }, id) => {
    const origin = offsetPosition(ROAD_ORIGIN, { eastM, northM });
    const bend = buildBend({ origin, direction, radiusM: 5, turnDeg: 180 });
    return buildBendCorner({ id, bend, startDistanceM: 200 * id });
  });

test('separates two hairpins of one ride that are stacked 20 m apart', () => {
  const stack = buildHairpins([{}, { eastM: 10, northM: -180, direction: 'left' }, { eastM: 20 }]);

  expect(groupCornerIds([stack])).toEqual([[0], [1], [2]]);
});

test('follows the road when GNSS error puts a hairpin nearer to the one above it', () => {
  const buildRide = errorM =>
    buildHairpins([
      { eastM: errorM, northM: -180, direction: 'left' },
      { eastM: errorM },
      { eastM: errorM + 10, northM: -360, direction: 'left' },
      { eastM: errorM + 20 },
    ]);

  expect(groupCornerIds([buildRide(0), buildRide(14)])).toEqual([0, 1, 2, 3].map(id => [id, id]));
});

test('joins the laps of a circuit despite 20 m of GNSS drift', () => {
  const laps = buildHairpins([{}, { northM: -180 }, { eastM: 20 }]);

  expect(groupCornerIds([laps])).toEqual([[0, 2], [1]]);
});

test('joins the runs of a rider who rides one hairpin back and forth', () => {
  const runs = buildHairpins([{}, { eastM: 10, direction: 'left' }, { eastM: 4 }]);

  expect(groupCornerIds([runs])).toEqual([[0, 2], [1]]);
});

test('gives each of six simulated stacked hairpins its own segment', async () => {
  const rides = await Promise.all(
    [1, 2].map(seed => simulateHairpinStack({ seed, gnssPositionErrorM: 3 })),
  );

  expect(groupCornerIds(rides)).toEqual([0, 1, 2, 3, 4, 5, 6].map(id => [id, id]));
});

test('keeps the two directions of a simulated mountain road apart', async () => {
  const simulateCorners = async (isReversed, seed) => {
    const scenario = { lengthM: 3000, sampleRateHz: 25, gnssPositionErrorM: 3, isReversed, seed };
    return (await analyzeRecording(simulateRide(scenario).recording)).corners;
  };
  const rides = [await simulateCorners(false, 1), await simulateCorners(true, 2)];

  expect(groupCornerIds(rides)).toHaveLength(rides.flat().length);
});
