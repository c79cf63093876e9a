/** One colour a metric, on every screen. They are drawn on dark surfaces. */
export const metricColors = {
  lean: '#7C98FF',
  speed: '#10B981',
  braking: '#FF5E57',
  throttle: '#F59E0B',
};

export const leanBandColors = ['#66739A', '#3FA7FF', '#2FD6B5', '#FFD23F', '#FF6B3D'];
export const LEAN_COLOR_BAND_DEG = 10;

/** Maps are dark in both appearances. */
export const mapColors = {
  background: '#131A29',
  grid: '#273044',
  casing: '#232C3F',
  mutedTrack: '#4A505E',
  marker: '#FFFFFF',
  markerText: '#111216',
  cursor: '#274DD3',
  overlay: 'rgba(17, 18, 22, 0.78)',
};

const sharedColors = {
  accent: '#274DD3',
  onAccent: '#FFFFFF',
  dangerFill: '#DC2626',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const lightColors = {
  ...sharedColors,
  background: '#F8F8FA',
  card: '#FFFFFF',
  border: '#ECECEC',
  divider: '#ECECEC',
  control: '#ECEDF2',
  controlOutline: '#8B90A0',
  text: '#1A1A1A',
  secondaryText: '#666666',
  accentText: '#274DD3',
  danger: '#DC2626',
  warning: '#9A5B00',
  success: '#047857',
};

export const darkColors = {
  ...sharedColors,
  background: '#111216',
  card: '#1B1D24',
  border: '#1B1D24',
  divider: '#2A2D38',
  control: '#2A2D38',
  controlOutline: '#6B7183',
  text: '#FFFFFF',
  secondaryText: '#9AA0B0',
  accentText: '#7C98FF',
  danger: '#FF5E57',
  warning: '#F59E0B',
  success: '#10B981',
};

export function getLeanColor(leanDeg) {
  const bandIndex = Math.floor(Math.abs(leanDeg) / LEAN_COLOR_BAND_DEG);
  return leanBandColors[Math.min(bandIndex, leanBandColors.length - 1)];
}

/** Appends an alpha channel (0 to 1) to a six-digit hexadecimal colour. */
export function addAlpha(color, alpha) {
  return (
    color +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
