const OVERLAY_POINT_COUNT = 120;
const CHANNELS = ['leanDeg', 'speedMps', 'lat', 'lon'];

export const POINT_KEYS = ['brakingM', 'turnInM', 'throttleOnM'];

/**
 * Resamples two passes onto one distance axis, over the stretch of road that both profiles cover.
 * @param {import('./passProfile').PassProfile} first
 * @param {import('./passProfile').PassProfile} second
 * @returns {{distanceM: number[], first: object, second: object, differences: object}} `first` and
 * `second` hold `leanDeg`, `speedMps`, `lat`, `lon` and `points`. `differences` has the keys of
 * `points`: positive when the first pass's point is further along the road, null when one is missing.
 */
export function overlayPasses(first, second) {
  const startM = Math.max(first.distanceM[0], second.distanceM[0]);
  const endM = Math.min(first.distanceM.at(-1), second.distanceM.at(-1));
  const distanceM = Array.from(
    { length: OVERLAY_POINT_COUNT },
    (_, index) => startM + ((endM - startM) * index) / (OVERLAY_POINT_COUNT - 1),
  );
  const getDifferenceM = key =>
    first.points[key] === null || second.points[key] === null
      ? null
      : first.points[key] - second.points[key];
  return {
    distanceM,
    first: resampleProfile(first, distanceM),
    second: resampleProfile(second, distanceM),
    differences: Object.fromEntries(POINT_KEYS.map(key => [key, getDifferenceM(key)])),
  };
}

/** The value of one channel of a profile at a distance along the road, clamped to its ends. */
export function interpolateProfile(profile, channel, distanceM) {
  const values = profile[channel];
  const index = profile.distanceM.findIndex(sampleM => sampleM >= distanceM);
  if (index <= 0) {
    return values.at(index);
  }
  const previousM = profile.distanceM[index - 1];
  const fraction = (distanceM - previousM) / (profile.distanceM[index] - previousM);
  return values[index - 1] + fraction * (values[index] - values[index - 1]);
}

function resampleProfile(profile, distancesM) {
  const channels = CHANNELS.map(channel => [
    channel,
    distancesM.map(distanceM => interpolateProfile(profile, channel, distanceM)),
  ]);
  return { ...Object.fromEntries(channels), points: profile.points };
}
