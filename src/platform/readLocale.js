import { getCountry, getLocales } from 'react-native-localize';

// The library's `usesMetricSystem` is about measures in general and calls the UK metric.
const COUNTRIES_WITH_ROAD_MILES = ['GB', 'LR', 'MM', 'US'];

/** The phone's language, and whether its region signs roads in kilometres. */
export function readLocale() {
  return {
    languageTag: getLocales()[0].languageTag,
    usesMetricSystem: !COUNTRIES_WITH_ROAD_MILES.includes(getCountry()),
  };
}
