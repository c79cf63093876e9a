import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { RadioRow } from '../../components/RadioRow';
import { getPassKey } from '../../components/Segment/passDisplay';
import { PassValues } from '../../components/Segment/PassValues';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../data/settings';
import { getRideName } from '../../i18n/describeSegment';

const PAGE_SIZE = 30;

/** Lists `passes` newest first. */
export function PassPickerSheet({ letter, passes, selectedPass, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatDateAndTime } = useFormatter();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const shownPasses = passes.slice(-shownCount).reverse();

  return (
    <Sheet title={t('segments.comparison.choose', { letter })} onClose={onClose}>
      <ListGroup>
        {shownPasses.map(pass => (
          <RadioRow
            key={getPassKey(pass)}
            isSelected={pass === selectedPass}
            title={getRideName(pass.rideName)}
            subtitle={formatDateAndTime(pass.riddenAt)}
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
