import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import {
  signIn,
  useConfirmPasswordResetMutation,
  useRequestPasswordResetMutation,
} from '../../data/account';
import { FIELDS } from './fields';
import { FormHeading } from './FormHeading';
import { ServerForm } from './ServerForm';
import { useServerForm } from './useServerForm';

/**
 * Asks for a reset code, then sets a new password with it and signs in. `onSignInFailed(handle)`
 * is called when the password changed but signing in did not succeed: the code is used up by then.
 */
export function PasswordReset({ initialHandle, onComplete, onSignInFailed, onCancel }) {
  const dispatch = useDispatch();
  const [confirmPasswordReset] = useConfirmPasswordResetMutation();
  const [handle, setHandle] = useState(initialHandle);
  const [isCodeExpected, setIsCodeExpected] = useState(false);

  function showCodeForm(nextHandle) {
    setHandle(nextHandle);
    setIsCodeExpected(true);
  }

  async function handleNewPassword({ code, password }) {
    await confirmPasswordReset({ handle, code, password }).unwrap();
    await dispatch(signIn({ handle, password })).then(onComplete, () => onSignInFailed(handle));
  }

  return isCodeExpected ? (
    <CodeForm
      handle={handle}
      onSubmit={handleNewPassword}
      onBack={() => setIsCodeExpected(false)}
    />
  ) : (
    <RequestForm initialHandle={handle} onContinue={showCodeForm} onCancel={onCancel} />
  );
}

function RequestForm({ initialHandle, onContinue, onCancel }) {
  const { t } = useTranslation();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useServerForm([FIELDS.handle], { handle: initialHandle });

  async function handleSubmit({ handle }) {
    await requestPasswordReset({ handle }).unwrap();
    onContinue(handle);
  }

  return (
    <>
      <FormHeading title={t('social.reset.title')} message={t('social.reset.message')} />
      <ServerForm form={form} submitLabel={t('social.reset.send')} onSubmit={handleSubmit}>
        <Button
          variant="plain"
          label={t('social.reset.haveCode')}
          onPress={form.createSubmitHandler(async ({ handle }) => onContinue(handle))}
        />
        <Button variant="plain" label={t('social.reset.backToSignIn')} onPress={onCancel} />
      </ServerForm>
    </>
  );
}

function CodeForm({ handle, onSubmit, onBack }) {
  const { t } = useTranslation();
  const form = useServerForm([FIELDS.code, FIELDS.replacementPassword]);
  return (
    <>
      <FormHeading
        title={t('social.reset.codeTitle')}
        message={t('social.reset.codeMessage', { handle })}
      />
      <ServerForm form={form} submitLabel={t('social.reset.confirm')} onSubmit={onSubmit}>
        <Button variant="plain" label={t('social.reset.anotherCode')} onPress={onBack} />
      </ServerForm>
    </>
  );
}
