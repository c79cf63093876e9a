import { ANALYSIS_VERSION } from '../src/analysis/analysisVersion';
import { buildTrack } from '../src/analysis/buildTrack';
import { buildRouteRide } from './buildRouteRide';

export const ROUTE_START = { lat: 46, lon: 10 };

/** Stores an analysed ride that runs `lengthM` due east from ROUTE_START. */
export async function storeRouteRide(rideStore, { id = 'ride-1', lengthM = 5000 } = {}) {
  const { series, ride } = buildRouteRide(ROUTE_START, [
    [0, 0],
    [lengthM, 0],
  ]);
  const track = buildTrack(series, 100);
  const durationS = (series.length * series.intervalMs) / 1000;
  await rideStore.createRide({ id, name: 'Valley run', startedAt: 1780000000000, firmMount: true });
  return rideStore.saveAnalysis(id, {
    analysisVersion: ANALYSIS_VERSION,
    ride: {
      ...ride,
      state: 'ready',
      distanceM: lengthM,
      durationS,
      maxSpeedMps: 20,
      maxLeanLeftDeg: 0,
      maxLeanRightDeg: 0,
      accuracyScore: 90,
    },
    corners: [],
    brakingZones: [],
    wheelies: [],
    series,
    track,
    thumbnail: track,
  });
}
