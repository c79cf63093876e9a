import { AppRegistry, NativeModules, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { lightColors } from '../theme/colors';

const START_TIMEOUT_MS = 10000;
// The patch to react-native-background-actions runs this task when Android restarts the service.
const RESTART_TASK_NAME = 'RNBackgroundActionsRestart';

const SERVICE_OPTIONS = {
  taskName: 'RideRecording',
  taskIcon: { name: 'ic_notification', type: 'drawable' },
  color: lightColors.accent,
  foregroundServiceType: ['location'],
};

/** The library's `start` resolves even if Android refuses the service; entering the task proves it. */
function startService({ title, description }) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`The background task did not start within ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    const runTask = () => {
      resolve();
      // Settling would stop the service. The library's `stop` ends the task instead.
      return new Promise(() => {});
    };
    const options = { ...SERVICE_OPTIONS, taskTitle: title, taskDesc: description };
    BackgroundService.start(runTask, options).catch(reject);
  }).finally(() => clearTimeout(timer));
}

/**
 * On Android, a location foreground service with a wake lock. On iOS, about 30 s of background
 * time, after which `onExpiration` is called and only the position watch keeps the app running.
 */
export function createBackgroundTask() {
  const isAndroid = Platform.OS === 'android';
  let finishRestartTask;
  const restartTaskFinished = new Promise(resolve => {
    finishRestartTask = resolve;
  });

  return {
    /** Must run while the bundle loads: React Native stops a service whose task is unregistered. */
    registerRestartTask() {
      AppRegistry.registerHeadlessTask(RESTART_TASK_NAME, () => () => restartTaskFinished);
    },

    /** Call it in the foreground, with the location permission granted: Android throws otherwise. */
    async start({ title, description, onExpiration }) {
      BackgroundService.removeAllListeners('expiration');
      BackgroundService.on('expiration', onExpiration);
      await startService({ title, description });
    },

    async stop() {
      BackgroundService.removeAllListeners('expiration');
      finishRestartTask();
      await BackgroundService.stop();
      // The library can stop only a service that this process started.
      if (isAndroid) {
        await NativeModules.RideLockScreen.stopService();
      }
    },

    async isRunning() {
      return isAndroid
        ? NativeModules.RideLockScreen.isServiceRunning()
        : BackgroundService.isRunning();
    },
  };
}
