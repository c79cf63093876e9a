/**
 * One ride's passage through a segment. It holds no position.
 * @typedef {object} Pass
 * @property {string} rideId
 * @property {number} cornerId
 * @property {number} apexT
 * @property {number} maxLeanDeg
 * @property {number} apexSpeed In m/s.
 * @property {boolean} isLeanReliable
 * @property {boolean} isSpeedReliable
 * @property {boolean} isExcluded The rider left it out of the bests.
 */

const containsTime = (span, t) => t >= span.startT && t <= span.endT;

/** @returns {Pass} */
export function buildPass(ride, corner) {
  return {
    rideId: ride.id,
    cornerId: corner.id,
    apexT: Math.round(corner.apexT),
    maxLeanDeg: Number(corner.maxLeanDeg.toFixed(2)),
    apexSpeed: Number(corner.apexSpeed.toFixed(2)),
    isLeanReliable: !corner.unreliable.includes('lean'),
    isSpeedReliable: !corner.unreliable.includes('speed'),
    isExcluded: ride.excludedApexTs.some(t => containsTime(corner, t)),
  };
}

/** Returns a ride's `excludedApexTs` after `corner` is left out of the bests or counted again. */
export function updateExcludedApexTs(excludedApexTs, corner, isExcluded) {
  const otherApexTs = excludedApexTs.filter(t => !containsTime(corner, t));
  return isExcluded ? [...otherApexTs, corner.apexT] : otherApexTs;
}

/**
 * Finds the passes that hold a segment's bests. An excluded pass or an unreliable value holds none.
 * @param {Pass[]} passes Oldest first; the older pass wins a tie.
 * @returns {{bestLeanPass: Pass|null, bestApexPass: Pass|null}}
 */
export function findBestPasses(passes) {
  let bestLeanPass = null;
  let bestApexPass = null;
  for (const pass of passes) {
    if (pass.isExcluded) {
      continue;
    }
    if (pass.isLeanReliable && pass.maxLeanDeg > (bestLeanPass?.maxLeanDeg ?? -Infinity)) {
      bestLeanPass = pass;
    }
    if (pass.isSpeedReliable && pass.apexSpeed > (bestApexPass?.apexSpeed ?? -Infinity)) {
      bestApexPass = pass;
    }
  }
  return { bestLeanPass, bestApexPass };
}

/** The fields of a segment that follow from its passes. */
export function summarizePasses(passes) {
  const { bestLeanPass, bestApexPass } = findBestPasses(passes);
  return {
    passCount: passes.length,
    latestRideId: passes.at(-1).rideId,
    latestApexT: passes.at(-1).apexT,
    bestLeanDeg: bestLeanPass?.maxLeanDeg ?? null,
    bestLeanRideId: bestLeanPass?.rideId ?? null,
    bestApexSpeed: bestApexPass?.apexSpeed ?? null,
    bestApexRideId: bestApexPass?.rideId ?? null,
  };
}
