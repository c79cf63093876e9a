import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { describeServerError, SIGNED_OUT_ERROR } from '../../components/ServerError';
import { useIsSessionExpired } from '../../data/session';
import { CredentialsForm } from './CredentialsForm';
import { PasswordReset } from './PasswordReset';

/** The forms that lead to a session. Nothing is sent until one of them is submitted. */
export function SignedOutAccount({ initialMode, wasAccountDeleted, onComplete }) {
  const { t } = useTranslation();
  const isSessionExpired = useIsSessionExpired();
  const [step, setStep] = useState({ mode: initialMode, handle: '' });

  if (step.mode === 'reset') {
    return (
      <View style={styles.content}>
        <PasswordReset
          initialHandle={step.handle}
          onComplete={onComplete}
          onSignInFailed={handle => setStep({ mode: 'signIn', handle, isPasswordChanged: true })}
          onCancel={() => setStep({ mode: 'signIn', handle: step.handle })}
        />
      </View>
    );
  }

  return (
    <View style={styles.content}>
      {isSessionExpired && <Notice kind="warning" {...describeServerError(SIGNED_OUT_ERROR)} />}
      {wasAccountDeleted && <Notice kind="success" message={t('social.account.notices.deleted')} />}
      {step.isPasswordChanged && (
        <Notice kind="success" message={t('social.account.notices.passwordChanged')} />
      )}
      <CredentialsForm
        initialMode={step.mode}
        initialHandle={step.handle}
        onComplete={onComplete}
        onForgotPassword={handle => setStep({ mode: 'reset', handle })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: 4, paddingTop: 8 },
});
