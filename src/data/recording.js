import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { getGpsQuality } from '../recording/getGpsQuality';
import { findStartBlockers } from '../recording/startBlockers';
import { useServices } from './ServicesContext';

// Well under a second, so that the displayed seconds advance evenly.
const POLL_INTERVAL_MS = 250;

/** @returns {import('../recording/createRecorder').RecorderState} */
export function useRecorderState() {
  const { recorder } = useServices();
  return useSyncExternalStore(recorder.subscribe, recorder.getState);
}

/** Calls `poll` at intervals while the app is visible, so that a locked phone renders nothing. */
function useForegroundPolling(poll) {
  const { appState } = useServices();
  useEffect(() => {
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
  }, [appState, poll]);
}

/** `{elapsedS, gpsQuality}` of the ride being recorded. The last values remain after it ends. */
export function useLiveStatus() {
  const { recorder } = useServices();
  const [elapsedS, setElapsedS] = useState(0);
  const [gpsQuality, setGpsQuality] = useState('searching');

  useForegroundPolling(
    useCallback(() => {
      const liveStatus = recorder.getLiveStatus();
      if (liveStatus) {
        setElapsedS(Math.floor(liveStatus.elapsedMs / 1000));
        setGpsQuality(liveStatus.gpsQuality);
      }
    }, [recorder]),
  );
  return { elapsedS, gpsQuality };
}

/** Whether the app is in the foreground. */
function useIsAppActive() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}

/**
 * The GPS quality before a ride, which also warms up the receiver. The watch pauses in the
 * background, where it would otherwise keep following a rider who is not recording.
 */
export function useGpsQuality(isEnabled) {
  const { clock, positionSensor } = useServices();
  const isAppActive = useIsAppActive();
  const [gpsQuality, setGpsQuality] = useState('searching');

  useEffect(() => {
    if (!isEnabled || !isAppActive) {
      return undefined;
    }
    let lastFix = null;
    const updateQuality = () => setGpsQuality(getGpsQuality(lastFix, clock.getMonotonicMs()));
    const setLastFix = fix => {
      lastFix = fix && { hAccM: fix.hAccM, arrivalMs: clock.getMonotonicMs() };
      updateQuality();
    };
    const unsubscribe = positionSensor.subscribe({
      onFix: setLastFix,
      onError: () => setLastFix(null),
    });
    const timerId = setInterval(updateQuality, POLL_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timerId);
    };
  }, [clock, positionSensor, isEnabled, isAppActive]);

  return gpsQuality;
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
