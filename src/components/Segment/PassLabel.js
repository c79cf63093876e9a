import { useFormatter } from '../../data/settings';
import { getRideName } from '../../i18n/describeSegment';
import { AppText } from '../AppText';

/** The name of a pass's ride, above the date and time, which tells the laps of one ride apart. */
export function PassLabel({ pass }) {
  const { formatDateAndTime } = useFormatter();
  return (
    <>
      <AppText variant="strongBody" numberOfLines={1}>
        {getRideName(pass.rideName)}
      </AppText>
      <AppText variant="label" tone="secondaryText">
        {formatDateAndTime(pass.riddenAt)}
      </AppText>
    </>
  );
}
