import { useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

/** Whether the phone has a connection; true until the system says otherwise. */
export function useIsOnline() {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    connectivity.isOnline().then(setIsOnline);
    return connectivity.subscribe(setIsOnline);
  }, [connectivity]);
  return isOnline;
}
