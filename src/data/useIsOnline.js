import { useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

/** Whether the phone has a connection; `initialValue` until the system has answered. */
export function useIsOnline(initialValue = true) {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(initialValue);
  useEffect(() => {
    connectivity.isOnline().then(setIsOnline);
    return connectivity.subscribe(setIsOnline);
  }, [connectivity]);
  return isOnline;
}
