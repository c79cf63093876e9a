import { useSyncExternalStore } from 'react';
import { useServices } from './ServicesContext';

/** Whether the app is in the foreground. */
export function useIsAppActive() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}
