import Config from 'react-native-config';

const DEFAULT_MAPBOX_STYLE = 'mapbox/dark-v11';

const readSetting = name => Config[name]?.trim() || null;

/** Reads the values that the build took from `.env`. A wrong one fails the first launch. */
export function readBuildSettings() {
  const apiUrl = readSetting('API_URL');
  if (!/^https?:\/\/[^/\s]/.test(apiUrl)) {
    throw new Error(`API_URL in .env must be an http or https URL, received ${apiUrl}`);
  }
  const mapboxAccessToken = readSetting('MAPBOX_ACCESS_TOKEN');
  if (mapboxAccessToken && !mapboxAccessToken.startsWith('pk.')) {
    throw new Error('MAPBOX_ACCESS_TOKEN in .env must be a public token, which starts with "pk."');
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    mapboxAccessToken,
    mapboxStyle: readSetting('MAPBOX_STYLE') ?? DEFAULT_MAPBOX_STYLE,
    hasGoogleMapsApiKey: readSetting('GOOGLE_MAPS_API_KEY') !== null,
  };
}
