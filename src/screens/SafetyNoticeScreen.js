import { useTranslation } from 'react-i18next';
import { StepContent } from '../components/Onboarding/StepContent';
import { SAFETY_STEP } from '../components/Onboarding/steps';
import { Screen } from '../components/Screen';

export function SafetyNoticeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('recording.safetyNotice')}>
      <StepContent step={SAFETY_STEP} />
    </Screen>
  );
}
