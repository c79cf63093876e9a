import { interpolateProfile, POINT_KEYS } from '../../segments/overlayPasses';
import { mapColors, metricColors } from '../../theme/colors';

export const POINT_COLORS = {
  brakingM: metricColors.braking,
  turnInM: mapColors.marker,
  throttleOnM: metricColors.throttle,
};

export const getPassKey = pass => `${pass.rideId}/${pass.cornerId}`;

/** A PassProfile as a RideMap track, coloured by lean. */
export function buildProfileTrack({ lat, lon, leanDeg }) {
  return {
    points: lat.map((_, index) => ({ lat: lat[index], lon: lon[index], leanDeg: leanDeg[index] })),
  };
}

/** RideMap markers for the braking point, turn-in and throttle-on that a PassProfile has. */
export function buildPointMarkers(profile, getLabel) {
  return POINT_KEYS.filter(key => profile.points[key] !== null).map(key => ({
    id: `${key}/${getLabel(key)}`,
    lat: interpolateProfile(profile, 'lat', profile.points[key]),
    lon: interpolateProfile(profile, 'lon', profile.points[key]),
    color: POINT_COLORS[key],
    label: getLabel(key),
  }));
}
