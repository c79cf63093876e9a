import { useMemo } from 'react';
import { useListRecentRoutesQuery } from '../data/privacy';
import { getCircleBounds } from '../geo/geodesy';
import { darkColors, leanBandColors } from '../theme/colors';

export const ZONE_COLOR = darkColors.accentText;

const NO_ROUTES = [];
const MIN_FRAME_RADIUS_M = 500;

/** The corners of a square that shows `zone` with some of its surroundings. */
export function getZoneFrame(zone) {
  return getCircleBounds(zone, Math.max(MIN_FRAME_RADIUS_M, 1.4 * zone.radiusM));
}

/** The rider's latest rides, and their tracks for RideMap. Without tiles they are the only context. */
export function useRecentRoutes() {
  const { data: routes = NO_ROUTES } = useListRecentRoutesQuery();
  const tracks = useMemo(
    () =>
      routes.flatMap(({ track }) => track.map(points => ({ points, color: leanBandColors[0] }))),
    [routes],
  );
  return { routes, tracks };
}
