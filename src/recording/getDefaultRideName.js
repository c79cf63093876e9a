import { i18n } from '../i18n/i18n';

const DAY_PERIODS = [
  { endHour: 5, key: 'night' },
  { endHour: 12, key: 'morning' },
  { endHour: 17, key: 'afternoon' },
  { endHour: 22, key: 'evening' },
  { endHour: 24, key: 'night' },
];

/** Names a ride by the local time of day at `startedAt` (epoch ms). */
export function getDefaultRideName(startedAt) {
  const hour = new Date(startedAt).getHours();
  const { key } = DAY_PERIODS.find(({ endHour }) => hour < endHour);
  return i18n.t(`recording.rideName.${key}`);
}
