import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { getGpsQuality } from '../recording/getGpsQuality';
import { findStartBlockers } from '../recording/startBlockers';
import { useServices } from './ServicesContext';
import { useIsAppActive } from './useIsAppActive';

// Well under a second, so that the displayed seconds advance evenly.
const POLL_INTERVAL_MS = 250;

/** @returns {import('../recording/createRecorder').RecorderState} */
export function useRecorderState() {
  const { recorder } = useServices();
  return useSyncExternalStore(recorder.subscribe, recorder.getState);
}

/** Calls `poll` at intervals while the app is visible, so that a locked phone renders nothing. */
function pollInForeground(appState, poll) {
  let timerId;
  function restartTimer(isActive) {
    clearInterval(timerId);
    if (isActive) {
      poll();
      timerId = setInterval(poll, POLL_INTERVAL_MS);
    }
  }
  restartTimer(appState.isActive());
  const unsubscribe = appState.subscribe(restartTimer);
  return () => {
    unsubscribe();
    clearInterval(timerId);
  };
}

/** The current result of `getValue`, a primitive that changes with time and sends no event. */
function usePolledValue(getValue) {
  const { appState } = useServices();
  const subscribe = useCallback(onPoll => pollInForeground(appState, onPoll), [appState]);
  return useSyncExternalStore(subscribe, getValue);
}

/** `{elapsedS, gpsQuality}` of the ride being recorded. */
export function useLiveStatus() {
  const { recorder } = useServices();
  return {
    elapsedS: usePolledValue(() => Math.floor(recorder.getLiveStatus().elapsedMs / 1000)),
    gpsQuality: usePolledValue(() => recorder.getLiveStatus().gpsQuality),
  };
}

/**
 * The GPS quality before a ride, which also warms up the receiver. The watch pauses in the
 * background, where it would otherwise keep following a rider who is not recording.
 */
export function useGpsQuality(isEnabled) {
  const { clock, positionSensor } = useServices();
  const isAppActive = useIsAppActive();
  const [lastFix, setLastFix] = useState(null);

  useEffect(() => {
    if (!isEnabled || !isAppActive) {
      return undefined;
    }
    return positionSensor.subscribe({
      onFix: ({ hAccM }) => setLastFix({ hAccM, arrivalMs: clock.getMonotonicMs() }),
      onError: () => setLastFix(null),
    });
  }, [clock, positionSensor, isEnabled, isAppActive]);

  return usePolledValue(() => getGpsQuality(lastFix, clock.getMonotonicMs()));
}

/**
 * What stands in the way of a ride, checked again whenever the rider returns from the settings.
 * @returns {{data?: {blockers: string[], areNotificationsOff: boolean}, isError: boolean,
 *   refetch: () => Promise<void>}}
 */
export function useStartReadiness() {
  const services = useServices();
  const [result, setResult] = useState({ isError: false });

  const refetch = useCallback(async () => {
    try {
      const blockers = await findStartBlockers(services);
      const { notifications } = await services.permissions.getStatus();
      const data = { blockers, areNotificationsOff: notifications === 'denied' };
      setResult({ data, isError: false });
    } catch (error) {
      console.warn('The start readiness check failed', error);
      setResult({ isError: true });
    }
  }, [services]);

  useEffect(() => {
    refetch();
    return services.appState.subscribe(isActive => isActive && refetch());
  }, [services, refetch]);

  return { ...result, refetch };
}
