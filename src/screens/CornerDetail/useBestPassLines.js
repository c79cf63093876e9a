import { useMemo } from 'react';
import { usePassProfiles } from '../../data/segments';
import { encodeCourse, getCornerCourse } from '../../segments/course';
import { interpolateProfile } from '../../segments/overlayPasses';

/**
 * The lean and speed of `bestPass` at the position along the road of each sample of the page.
 * @returns {{leanDeg: number[], speedMps: number[]}|null} NaN beyond the best pass's profile. Null
 *   while loading, and unless another pass is the best.
 */
export function useBestPassLines({ ride, event: corner, series }, bestPass) {
  const hasOtherBest =
    Boolean(bestPass) && (bestPass.rideId !== ride.id || bestPass.cornerId !== corner.id);
  // With this corner as the reference course, the profile's 0 m is `corner.startDistanceM`.
  const course = hasOtherBest ? encodeCourse(getCornerCourse(corner)) : {};
  const profile = usePassProfiles(course, hasOtherBest ? [bestPass] : []).data?.[0];

  return useMemo(() => {
    if (!profile) {
      return null;
    }
    const distancesM = Array.from(series.distanceM, distanceM => distanceM - corner.startDistanceM);
    const isCovered = distanceM =>
      distanceM >= profile.distanceM[0] && distanceM <= profile.distanceM.at(-1);
    const resampleChannel = channel =>
      distancesM.map(distanceM =>
        isCovered(distanceM) ? interpolateProfile(profile, channel, distanceM) : NaN,
      );
    return { leanDeg: resampleChannel('leanDeg'), speedMps: resampleChannel('speedMps') };
  }, [profile, series, corner]);
}
