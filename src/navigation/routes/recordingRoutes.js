import { MountCheckScreen } from '../../screens/MountCheckScreen';
import { OnboardingScreen } from '../../screens/OnboardingScreen';
import { ProcessingScreen } from '../../screens/ProcessingScreen';
import { RecordingScreen } from '../../screens/RecordingScreen';
import { SafetyNoticeScreen } from '../../screens/SafetyNoticeScreen';

export const onboardingRoute = { name: 'Onboarding', component: OnboardingScreen };

export const recordingRoutes = [
  { name: 'MountCheck', component: MountCheckScreen },
  {
    name: 'Recording',
    component: RecordingScreen,
    isDark: true,
    options: { gestureEnabled: false, animation: 'fade' },
  },
  { name: 'Processing', component: ProcessingScreen, isDark: true },
  { name: 'SafetyNotice', component: SafetyNoticeScreen },
];
