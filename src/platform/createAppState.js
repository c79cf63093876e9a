import { AppState } from 'react-native';

/** Whether the app is in the foreground and receives input. */
export function createAppState() {
  return {
    isActive: () => AppState.currentState === 'active',

    subscribe(onChange) {
      const subscription = AppState.addEventListener('change', state =>
        onChange(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
