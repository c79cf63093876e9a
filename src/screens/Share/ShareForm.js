import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { OFFLINE_ERROR, ServerErrorNotice } from '../../components/ServerError';
import { useSharePreview } from '../../data/privacy';
import { useIsOnline } from '../../data/useIsOnline';
import { FriendPicker } from './FriendPicker';
import { ShareList } from './ShareList';
import { SharePreview } from './SharePreview';
import { useShareForm } from './useShareForm';

export function ShareForm({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: preview, isError: hasPreviewFailed, refetch } = useSharePreview(ride);
  const form = useShareForm(ride, preview?.sharedRide);

  const serverError = isOnline ? form.loadError : OFFLINE_ERROR;
  const hasServerData = form.isLoaded && !serverError;
  const canShare = Boolean(preview?.sharedRide);
  const recipientCount = form.recipientIds.length;

  function renderFooter() {
    if (serverError) {
      return <ServerErrorNotice error={serverError} onRetry={isOnline ? form.reload : undefined} />;
    }
    if (preview && !canShare) {
      return (
        <Notice
          kind="warning"
          title={t('sharing.share.nothingTitle')}
          message={t('sharing.share.nothing')}
        />
      );
    }
    if (form.isShared) {
      return (
        <>
          <Notice kind="success" title={t('sharing.share.done')} />
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </>
      );
    }
    return (
      canShare && (
        <>
          {form.submitError && <ServerErrorNotice error={form.submitError} />}
          <Button
            label={
              form.submitError
                ? t('common.retry')
                : t('sharing.share.confirm', { count: recipientCount })
            }
            disabled={recipientCount === 0}
            isLoading={form.isSubmitting}
            onPress={form.submitShare}
          />
        </>
      )
    );
  }

  return (
    <Screen title={t('sharing.share.title')} subtitle={ride.name} footer={renderFooter()}>
      {preview && <SharePreview ride={ride} preview={preview} />}
      {!preview && !hasPreviewFailed && <LoadingState message={t('sharing.share.preparing')} />}
      {hasPreviewFailed && (
        <ErrorState
          title={t('sharing.share.previewFailedTitle')}
          message={t('sharing.share.previewFailed')}
          onRetry={refetch}
        />
      )}
      {preview && !form.isLoaded && !serverError && <LoadingState />}
      {hasServerData && <ShareList shares={form.shares} />}
      {hasServerData && canShare && (
        <FriendPicker
          users={form.candidates}
          selectedIds={form.recipientIds}
          onChange={form.selectRecipients}
        />
      )}
    </Screen>
  );
}
