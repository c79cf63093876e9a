import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { setPassExcluded } from '../../data/segments';
import { useFormatter } from '../../data/settings';
import { getRideName } from '../../i18n/describeSegment';

/** `onCompare` is null when the segment has no other pass. */
export function PassOptionsSheet({ pass, onCompare, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDateAndTime } = useFormatter();
  const [hasFailed, setHasFailed] = useState(false);

  function handleCountedChange(isCounted) {
    setHasFailed(false);
    dispatch(setPassExcluded(pass, !isCounted)).catch(() => setHasFailed(true));
  }

  return (
    <Sheet
      title={getRideName(pass.rideName)}
      message={formatDateAndTime(pass.riddenAt)}
      onClose={onClose}
    >
      <ListGroup>
        <SwitchRow
          title={t('segments.detail.counts')}
          subtitle={t('segments.detail.countsHint')}
          isOn={!pass.isExcluded}
          onChange={handleCountedChange}
        />
        {onCompare && (
          <ListRow icon={GitCompare} title={t('segments.detail.compareThis')} onPress={onCompare} />
        )}
      </ListGroup>
      {hasFailed && <Notice kind="error" message={t('common.saveFailed')} />}
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
