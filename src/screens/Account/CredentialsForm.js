import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { signIn, signUp } from '../../data/account';
import { FIELDS } from './fields';
import { FormHeading } from './FormHeading';
import { ServerForm } from './ServerForm';
import { useServerForm } from './useServerForm';

const FIELDS_BY_MODE = {
  signIn: [FIELDS.handle, FIELDS.password],
  signUp: [FIELDS.newHandle, FIELDS.newPassword, FIELDS.optionalEmail],
};

/** Signing in and signing up are one form, so that switching between them keeps what was typed. */
export function CredentialsForm({ initialMode, initialHandle, onComplete, onForgotPassword }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [mode, setMode] = useState(initialMode);
  const form = useServerForm(FIELDS_BY_MODE[mode], { handle: initialHandle });

  function handleModeChange(nextMode) {
    form.clearAllErrors();
    setMode(nextMode);
  }

  async function handleSubmit({ email, ...credentials }) {
    if (email) {
      // The screen stays open, because it now asks for the address's confirmation code.
      await dispatch(signUp({ ...credentials, email }));
      return;
    }
    await dispatch(mode === 'signUp' ? signUp(credentials) : signIn(credentials));
    onComplete();
  }

  return (
    <>
      <FormHeading
        title={t(`social.account.${mode}Title`)}
        message={t(`social.account.${mode}Message`)}
      />
      <SegmentedControl
        label={t('social.account.modeLabel')}
        options={Object.keys(FIELDS_BY_MODE).map(value => ({
          value,
          label: t(`social.account.modes.${value}`),
        }))}
        value={mode}
        onChange={handleModeChange}
      />
      <ServerForm key={mode} form={form} submitLabel={t(`social.${mode}`)} onSubmit={handleSubmit}>
        {mode === 'signIn' && (
          <Button
            variant="plain"
            label={t('social.account.forgotPassword')}
            onPress={() => onForgotPassword(form.getValues('handle'))}
          />
        )}
      </ServerForm>
    </>
  );
}
