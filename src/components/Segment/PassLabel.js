import { useFormatter } from '../../data/settings';
import { getRideName } from '../../i18n/describeSegment';
import { AppText } from '../AppText';
import { formatPassDate } from './passDisplay';

/** The name of a pass's ride, above the date of the pass. */
export function PassLabel({ pass }) {
  const formatter = useFormatter();
  return (
    <>
      <AppText variant="strongBody" numberOfLines={1}>
        {getRideName(pass.rideName)}
      </AppText>
      <AppText variant="label" tone="secondaryText">
        {formatPassDate(pass, formatter)}
      </AppText>
    </>
  );
}
