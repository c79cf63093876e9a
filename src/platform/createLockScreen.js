import { NativeModules } from 'react-native';
import { createTaskQueue } from '../storage/createTaskQueue';

/**
 * The ride on the lock screen: a Live Activity on iOS, an ongoing notification on Android.
 * Neither method rejects, because a failure here must not end a recording.
 */
export function createLockScreen() {
  // ActivityKit is asynchronous: unordered, a late update could start a new activity after `hide`.
  const enqueue = createTaskQueue();
  const callModule = (methodName, ...parameters) =>
    enqueue(() => NativeModules.RideLockScreen[methodName](...parameters)).catch(error =>
      console.warn(`RideLockScreen.${methodName} failed`, error),
    );

  return {
    /** Starts or updates the display. The system counts the time from `startedAt` (epoch ms). */
    show: ({ startedAt, title, distanceText }) =>
      callModule('show', startedAt, title, distanceText),
    hide: () => callModule('hide'),
  };
}
