import MailCheck from 'lucide-react-native/icons/mail-check';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useConfirmEmailMutation, useSetEmailMutation } from '../../data/account';
import { FIELDS } from './fields';
import { FormHeading } from './FormHeading';
import { ServerForm } from './ServerForm';
import { useServerForm } from './useServerForm';

/** Adds, confirms or changes the address that resets the password. */
export function EmailSection({ email, isEmailConfirmed }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing) {
    return <AddressForm initialEmail={email ?? ''} onClose={() => setIsEditing(false)} />;
  }
  if (email && !isEmailConfirmed) {
    return <ConfirmationForm email={email} onEdit={() => setIsEditing(true)} />;
  }
  return (
    <ListGroup>
      <ListRow
        icon={email ? MailCheck : MailPlus}
        title={email ?? t('social.email.add')}
        subtitle={t(email ? 'social.email.confirmed' : 'social.email.addHint')}
        onPress={() => setIsEditing(true)}
      />
    </ListGroup>
  );
}

function AddressForm({ initialEmail, onClose }) {
  const { t } = useTranslation();
  const [setEmail] = useSetEmailMutation();
  const form = useServerForm([FIELDS.email, FIELDS.currentPassword], { email: initialEmail });
  return (
    <Card style={styles.card}>
      <FormHeading
        isSmall
        title={t('social.email.editTitle')}
        message={t('social.email.editMessage')}
      />
      <ServerForm
        form={form}
        submitLabel={t('social.email.send')}
        onSubmit={body => setEmail(body).unwrap().then(onClose)}
      >
        <Button isCompact variant="plain" label={t('common.cancel')} onPress={onClose} />
      </ServerForm>
    </Card>
  );
}

function ConfirmationForm({ email, onEdit }) {
  const { t } = useTranslation();
  const [confirmEmail] = useConfirmEmailMutation();
  const form = useServerForm([FIELDS.code]);
  return (
    <Card style={styles.card}>
      <FormHeading
        isSmall
        title={t('social.email.confirmTitle')}
        message={t('social.email.confirmMessage', { email })}
      />
      <ServerForm
        form={form}
        submitLabel={t('social.email.confirm')}
        onSubmit={body => confirmEmail(body).unwrap()}
      >
        <Button isCompact variant="plain" label={t('social.email.resend')} onPress={onEdit} />
      </ServerForm>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, paddingBottom: 8 },
});
