import { RADIANS_PER_DEGREE } from '../geo/geodesy';

const MIN_HAIRPIN_TURN_DEG = 130;
const MAX_HAIRPIN_RADIUS_M = 50;
const MAX_KINK_TURN_DEG = 30;
const MIN_SWEEPER_RADIUS_M = 100;

/** @returns {'hairpin'|'kink'|'sweeper'|'bend'} The word that a segment's default name uses. */
export function classifyCorner({ headingChangeDeg, lengthM }) {
  if (headingChangeDeg <= MAX_KINK_TURN_DEG) {
    return 'kink';
  }
  const radiusM = lengthM / (headingChangeDeg * RADIANS_PER_DEGREE);
  if (headingChangeDeg >= MIN_HAIRPIN_TURN_DEG && radiusM <= MAX_HAIRPIN_RADIUS_M) {
    return 'hairpin';
  }
  return radiusM >= MIN_SWEEPER_RADIUS_M ? 'sweeper' : 'bend';
}
