import { useEffect, useRef, useState } from 'react';
import { useServices } from './ServicesContext';

const FIX_TIMEOUT_MS = 20000;
const MAX_FIX_AGE_MS = 30000;
const MAX_POSITION_ERROR_M = 50;

/**
 * Finds the phone's position on request, asking for permission if needed, and passes it to
 * `onPosition`. A cached or coarse fix is skipped: it would put a zone beside the place to hide.
 * @returns {{status: 'idle'|'locating'|'denied'|'unavailable', requestPosition: () => void}}
 */
export function useCurrentPosition(onPosition) {
  const { clock, permissions, positionSensor } = useServices();
  const [status, setStatus] = useState('idle');
  const latestOnPosition = useRef(onPosition);
  useEffect(() => {
    latestOnPosition.current = onPosition;
  });

  useEffect(() => {
    if (status !== 'locating') {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('unavailable'), FIX_TIMEOUT_MS);
    const unsubscribe = positionSensor.subscribe({
      onFix({ timestampMs, lat, lon, hAccM }) {
        const isFresh = clock.now() - timestampMs <= MAX_FIX_AGE_MS;
        if (isFresh && (hAccM ?? Infinity) <= MAX_POSITION_ERROR_M) {
          setStatus('idle');
          latestOnPosition.current({ lat, lon });
        }
      },
      onError: ({ reason }) => setStatus(reason === 'permission_denied' ? 'denied' : 'unavailable'),
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, positionSensor, status]);

  async function requestPosition() {
    const isPrecise = ({ location }) => location === 'precise';
    try {
      const isAllowed =
        isPrecise(await permissions.getStatus()) || isPrecise(await permissions.requestLocation());
      setStatus(isAllowed ? 'locating' : 'denied');
    } catch (error) {
      console.warn('The location permission request failed', error);
      setStatus('unavailable');
    }
  }

  return { status, requestPosition };
}
