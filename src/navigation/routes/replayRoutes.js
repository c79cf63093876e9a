import { ReplayScreen } from '../../screens/ReplayScreen';

// The back swipe would compete with the scrubber.
export const replayRoutes = [
  {
    name: 'Replay',
    component: ReplayScreen,
    isDark: true,
    options: { fullScreenGestureEnabled: false },
  },
];
