import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { WithdrawShareDialog } from '../../components/WithdrawShareDialog';
import { useListOwnSharesQuery } from '../../data/sharedRides';
import { ServerList } from './ServerList';
import { SharedRideCard } from './SharedRideCard';

/** The account's shares, including those whose ride is no longer on this phone. */
export function OwnShareList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shares = useListOwnSharesQuery();
  const [shareToWithdraw, setShareToWithdraw] = useState(null);

  function renderShare(share) {
    const names = share.recipients.map(({ handle }) => handle).join(', ');
    return (
      <SharedRideCard sharedRide={share}>
        <AppText variant="label" tone="secondaryText" style={styles.recipients}>
          {names ? t('social.shares.recipients', { names }) : t('sharing.share.nobody')}
        </AppText>
        <Button
          isCompact
          variant="secondary"
          label={t('sharing.withdraw.confirm')}
          accessibilityLabel={t('social.shares.withdrawLabel', { name: share.summary.name })}
          onPress={() => setShareToWithdraw(share)}
        />
      </SharedRideCard>
    );
  }

  return (
    <>
      <ServerList
        queries={[shares]}
        items={shares.data ?? []}
        renderItem={renderShare}
        emptyState={
          <EmptyState
            icon={Share}
            title={t('social.shares.emptyTitle')}
            message={t('social.shares.empty')}
          >
            <Button
              label={t('social.shares.openRides')}
              onPress={() => navigation.navigate('Rides')}
            />
          </EmptyState>
        }
      />
      {shareToWithdraw && (
        <WithdrawShareDialog shares={[shareToWithdraw]} onClose={() => setShareToWithdraw(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recipients: { flex: 1, minWidth: 0 },
});
