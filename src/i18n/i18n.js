import { createInstance } from 'i18next';
import backup from './en/backup.json';
import common from './en/common.json';
import recording from './en/recording.json';
import replay from './en/replay.json';
import review from './en/review.json';
import rides from './en/rides.json';
import segments from './en/segments.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import social from './en/social.json';
import summary from './en/summary.json';

const translation = {
  backup,
  common,
  recording,
  replay,
  review,
  rides,
  segments,
  settings,
  sharing,
  social,
  summary,
};

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
