import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { StepContent } from '../components/Onboarding/StepContent';
import { getSteps } from '../components/Onboarding/steps';
import { Screen } from '../components/Screen';
import { useServices } from '../data/ServicesContext';
import { changeSettings, useSettings } from '../data/settings';
import { StepIndicator } from './Onboarding/StepIndicator';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const { safetyAcknowledged } = useSettings();
  const [stepIndex, setStepIndex] = useState(safetyAcknowledged ? 1 : 0);
  const [needsNotifications, setNeedsNotifications] = useState(false);
  const [status, setStatus] = useState('idle');

  useEffect(() => {
    permissions.getStatus().then(
      ({ notifications }) => setNeedsNotifications(notifications !== 'not_required'),
      error => console.warn('Could not read the permissions', error),
    );
  }, [permissions]);

  const steps = getSteps({ needsNotifications });
  const step = steps[stepIndex];

  // A refusal does not hold up onboarding: the mount check asks again before a ride.
  async function handleContinue() {
    setStatus('pending');
    await step.request?.(permissions).catch(error => console.warn('Request failed', error));
    const onboardingCompleted = stepIndex === steps.length - 1;
    try {
      await dispatch(changeSettings({ safetyAcknowledged: true, onboardingCompleted }));
      setStepIndex(Math.min(stepIndex + 1, steps.length - 1));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  const footer = (
    <>
      {status === 'failed' && <Notice kind="error" message={t('common.saveFailed')} />}
      <Button
        label={t(
          step.request ? 'recording.onboarding.continue' : 'recording.onboarding.acknowledge',
        )}
        isLoading={status === 'pending'}
        onPress={handleContinue}
      />
    </>
  );

  return (
    <Screen key={step.key} footer={footer}>
      <StepIndicator stepIndex={stepIndex} stepCount={steps.length} />
      <StepContent step={step} />
    </Screen>
  );
}
