import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen';
import { StepContent } from './Onboarding/StepContent';
import { SAFETY_STEP } from './Onboarding/steps';

export function SafetyNoticeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('recording.safetyNotice')}>
      <StepContent step={SAFETY_STEP} />
    </Screen>
  );
}
