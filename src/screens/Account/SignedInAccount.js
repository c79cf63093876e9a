import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { ServerConfirmDialog } from '../../components/ServerConfirmDialog';
import { ServerErrorNotice } from '../../components/ServerError';
import { useServerError } from '../../components/useServerError';
import { deleteAccount, signOut, useGetAccountQuery } from '../../data/account';
import { EmailSection } from './EmailSection';

export function SignedInAccount({ handle, onDeleted }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const query = useGetAccountQuery();
  const error = useServerError([query]);
  const [dialog, setDialog] = useState(null);

  const closeDialog = () => setDialog(null);

  return (
    <>
      <View style={styles.profile}>
        <Avatar handle={handle} size={88} />
        <AppText selectable role="heading" variant="subtitle" style={styles.handle}>
          {handle}
        </AppText>
        <AppText variant="label" tone="secondaryText">
          {t('social.account.handleHint')}
        </AppText>
      </View>

      <SectionHeader title={t('social.email.header')} />
      {error && <ServerErrorNotice error={error} onRetry={query.refetch} />}
      {query.data && (
        <EmailSection email={query.data.email} isEmailConfirmed={query.data.isEmailConfirmed} />
      )}
      {!query.data && !error && (
        <Card style={styles.loading}>
          <LoadingState />
        </Card>
      )}

      <SectionHeader title={t('social.account.session')} />
      <ListGroup>
        <ListRow
          icon={LogOut}
          title={t('social.account.signOut')}
          trailing={null}
          onPress={() => setDialog('signOut')}
        />
        <ListRow
          isDestructive
          icon={Trash}
          title={t('social.account.delete')}
          onPress={() => setDialog('delete')}
        />
      </ListGroup>

      {dialog === 'signOut' && (
        <ConfirmDialog
          title={t('social.account.signOutTitle')}
          message={t('social.account.signOutMessage')}
          confirmLabel={t('social.account.signOut')}
          onConfirm={() => dispatch(signOut())}
          onCancel={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ServerConfirmDialog
          title={t('social.account.deleteTitle')}
          message={t('social.account.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => dispatch(deleteAccount()).then(onDeleted)}
          onClose={closeDialog}
        >
          <Notice icon={Smartphone} message={t('social.account.ridesStay')} />
        </ServerConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: 2, paddingTop: 8 },
  handle: { marginTop: 10, textAlign: 'center' },
  loading: { padding: 0 },
});
