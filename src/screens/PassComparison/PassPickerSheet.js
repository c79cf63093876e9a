import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatPassDate, getPassKey } from '../../components/Segment/passDisplay';
import { PassValues } from '../../components/Segment/PassValues';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../data/settings';
import { getRideName } from '../../i18n/describeSegment';

const PAGE_SIZE = 30;

/** Lists `passes` newest first. */
export function PassPickerSheet({ letter, passes, selectedPass, onSelect, onClose }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const shownPasses = passes.slice(-shownCount).reverse();

  return (
    <Sheet title={t('segments.comparison.choose', { letter })} onClose={onClose}>
      <ListGroup>
        {shownPasses.map(pass => (
          <ListRow
            key={getPassKey(pass)}
            role="radio"
            aria-checked={pass === selectedPass}
            icon={pass === selectedPass ? CircleCheck : CircleIcon}
            title={getRideName(pass.rideName)}
            subtitle={formatPassDate(pass, formatter)}
            trailing={<PassValues leanDeg={pass.maxLeanDeg} apexSpeed={pass.apexSpeed} />}
            onPress={() => onSelect(pass)}
          />
        ))}
      </ListGroup>
      {shownCount < passes.length && (
        <Button
          variant="plain"
          label={t('segments.comparison.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
