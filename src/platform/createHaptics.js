import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export function createHaptics() {
  return {
    /** @param {'selection'|'impact'|'success'|'warning'} kind */
    trigger: kind => HapticFeedback.trigger(FEEDBACK_TYPES[kind]),
  };
}
