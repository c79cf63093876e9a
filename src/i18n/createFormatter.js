import { i18n } from './i18n';

const UNIT_SYSTEMS = {
  metric: {
    distance: { key: 'kilometers', size: 1000 },
    length: { key: 'meters', size: 1 },
    speed: { key: 'kilometersPerHour', size: 1 / 3.6 },
  },
  imperial: {
    distance: { key: 'miles', size: 1609.344 },
    length: { key: 'feet', size: 0.3048 },
    speed: { key: 'milesPerHour', size: 0.44704 },
  },
};

const DATE_STYLES = {
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  short: { day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
};

/** @typedef {{value: string, unit: string, text: string}} Quantity `text` joins value and unit. */

/** @returns {'metric'|'imperial'} The rider's choice, or else the default of the phone's region. */
export function resolveUnits(settings, locale) {
  return settings.units ?? (locale.usesMetricSystem ? 'metric' : 'imperial');
}

/**
 * Creates the functions that turn SI values and epoch times into text.
 * @param {'metric'|'imperial'} units
 * @param {string} [languageTag] Orders dates when it is a variant of English, the app's language.
 */
export function createFormatter(units, languageTag = 'en-GB') {
  const { distance, length, speed } = UNIT_SYSTEMS[units];
  const dateLocale = languageTag.startsWith('en') ? languageTag : 'en-GB';
  const dateFormats = {};

  /** @param {'long'|'short'|'full'|'month'|'time'} style */
  function formatDate(epochMs, style) {
    dateFormats[style] ??= new Intl.DateTimeFormat(dateLocale, DATE_STYLES[style]);
    return dateFormats[style].format(epochMs);
  }

  return {
    units,
    speedUnit: getUnitLabel(speed.key),
    lengthUnit: getUnitLabel(length.key),
    distanceUnit: getUnitLabel(distance.key),
    convertSpeed: speedMps => speedMps / speed.size,
    convertLength: lengthM => lengthM / length.size,
    convertDistance: distanceM => distanceM / distance.size,
    formatSpeed: speedMps => buildQuantity((speedMps / speed.size).toFixed(0), speed.key),
    formatLength: lengthM => buildQuantity((lengthM / length.size).toFixed(0), length.key),
    formatDistance(distanceM) {
      const value = distanceM / distance.size;
      return buildQuantity(value.toFixed(value < 99.95 ? 1 : 0), distance.key);
    },
    formatSeconds: durationS => buildQuantity(durationS.toFixed(1), 'seconds'),
    formatGravity: accelerationG => buildQuantity(accelerationG.toFixed(2), 'gravity'),
    formatAngle,
    formatLeanPair,
    formatSidedLean,
    formatBytes,
    formatDuration,
    formatClock,
    formatDate,
    formatDateAndTime: epochMs =>
      i18n.t('common.dateAndTime', {
        date: formatDate(epochMs, 'full'),
        time: formatDate(epochMs, 'time'),
      }),
  };
}

function getUnitLabel(unitKey) {
  return i18n.t(`common.units.${unitKey}`);
}

/** @returns {Quantity} */
function buildQuantity(value, unitKey) {
  const unit = getUnitLabel(unitKey);
  return { value, unit, text: i18n.t('common.quantity', { value, unit }) };
}

function formatAngle(angleDeg) {
  return `${Math.round(Math.abs(angleDeg))}°`;
}

/** "38°/41°": the maximum lean to each side of a ride or a shared summary. */
function formatLeanPair({ maxLeanLeftDeg, maxLeanRightDeg }) {
  return i18n.t('common.leanPair', {
    left: formatAngle(maxLeanLeftDeg),
    right: formatAngle(maxLeanRightDeg),
  });
}

/** "20L", "0" or "20R", for a chart. `leanDeg` is right positive. */
function formatSidedLean(leanDeg) {
  const angle = Math.round(Math.abs(leanDeg));
  const side = i18n.t(leanDeg < 0 ? 'common.leftShort' : 'common.rightShort');
  return angle === 0 ? '0' : i18n.t('common.sidedLean', { angle, side });
}

function formatBytes(byteCount) {
  return byteCount < 1e9
    ? buildQuantity((byteCount / 1e6).toFixed(byteCount < 1e7 ? 1 : 0), 'megabytes')
    : buildQuantity((byteCount / 1e9).toFixed(1), 'gigabytes');
}

/** A ride's length in time: value "1:36" h and text "1 h 36", or value "9:41" min and text "10 min". */
function formatDuration(durationS) {
  const roundedS = Math.round(durationS);
  if (roundedS < 60) {
    return buildQuantity(String(roundedS), 'seconds');
  }
  const minuteCount = Math.round(durationS / 60);
  if (minuteCount < 60) {
    return { ...buildQuantity(String(minuteCount), 'minutes'), value: formatClock(roundedS) };
  }
  const hours = Math.floor(minuteCount / 60);
  const minutes = padTwoDigits(minuteCount % 60);
  return {
    value: `${hours}:${minutes}`,
    unit: getUnitLabel('hours'),
    text: i18n.t('common.hoursAndMinutes', { hours, minutes }),
  };
}

/** Elapsed time as "4:07" or "1:04:07". */
function formatClock(elapsedS) {
  const wholeS = Math.max(0, Math.floor(elapsedS));
  const hours = Math.floor(wholeS / 3600);
  const minutes = Math.floor(wholeS / 60) % 60;
  const seconds = padTwoDigits(wholeS % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}
