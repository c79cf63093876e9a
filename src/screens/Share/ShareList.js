import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { WithdrawShareDialog } from '../../components/WithdrawShareDialog';
import { useFormatter } from '../../data/settings';

/** Who a ride is shared with, each share with its way to withdraw it. */
export function ShareList({ shares }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  const [selectedShare, setSelectedShare] = useState(null);

  function renderShare(share) {
    const handles = share.recipients.map(({ handle }) => handle);
    const names = handles.join(', ');
    const date = formatDate(share.createdAt, 'short');
    const distance = formatDistance(share.summary.distanceM).text;
    return (
      <ListRow
        key={share.id}
        leading={handles.length > 0 && <Avatar handle={handles[0]} />}
        title={names || t('sharing.share.nobody')}
        subtitle={t('sharing.share.sharedOn', { date, distance })}
        trailing={
          <Button
            isCompact
            variant="secondary"
            label={t('sharing.withdraw.confirm')}
            accessibilityLabel={
              names ? t('sharing.share.withdrawFrom', { names }) : t('sharing.withdraw.confirm')
            }
            onPress={() => setSelectedShare(share)}
          />
        }
      />
    );
  }

  return (
    <>
      {shares.length > 0 && (
        <>
          <SectionHeader title={t('sharing.share.sharedWith')} />
          <ListGroup>{shares.map(renderShare)}</ListGroup>
        </>
      )}
      {selectedShare && (
        <WithdrawShareDialog shares={[selectedShare]} onClose={() => setSelectedShare(null)} />
      )}
    </>
  );
}
