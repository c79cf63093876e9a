import { AppRegistry, NativeModules } from 'react-native';
import { emitNativeEvent, resetPhone } from '../../test/native/mockNativeModules';
import { createBackgroundTask } from './createBackgroundTask';

const { HeadlessJsTaskSupport, RideLockScreen, RNBackgroundActions } = NativeModules;
const OPTIONS = { title: 'Recording', description: 'Ride in progress', onExpiration: () => {} };

function createTaskOn(platform) {
  resetPhone(platform);
  return createBackgroundTask();
}

beforeEach(() => jest.useFakeTimers());

test.each(['ios', 'android'])('runs on %s from start until stop', async platform => {
  const task = createTaskOn(platform);

  await task.start(OPTIONS);
  await jest.runAllTimersAsync();
  const wasRunning = await task.isRunning();
  await task.stop();

  expect([wasRunning, await task.isRunning()]).toEqual([true, false]);
});

describe('on Android', () => {
  test('declares the service type as a list and names a notification icon', async () => {
    await createTaskOn('android').start(OPTIONS);

    expect(RNBackgroundActions.start).toHaveBeenCalledWith(
      expect.objectContaining({
        foregroundServiceType: ['location'],
        taskIcon: { name: 'ic_notification', type: 'drawable' },
        taskTitle: 'Recording',
        taskDesc: 'Ride in progress',
      }),
    );
  });

  test('rejects when the system silently refuses the service', async () => {
    const task = createTaskOn('android');
    RNBackgroundActions.start.mockResolvedValue(null);

    const result = task.start(OPTIONS).catch(error => error.message);
    await jest.runAllTimersAsync();

    expect(await result).toMatch(/did not start within/);
  });

  test("rejects with the library's error", async () => {
    const task = createTaskOn('android');
    RNBackgroundActions.start.mockRejectedValue(new Error('Task icon not found'));

    await expect(task.start(OPTIONS)).rejects.toThrow('Task icon not found');
  });

  test('finds and stops a service that an earlier process started', async () => {
    const task = createTaskOn('android');
    RideLockScreen.isServiceRunning.mockResolvedValueOnce(true);

    const wasRunning = await task.isRunning();
    await task.stop();

    expect(wasRunning).toBe(true);
    expect(RideLockScreen.stopService).toHaveBeenCalledTimes(1);
  });

  test('keeps a restarted service alive until stop', async () => {
    const task = createTaskOn('android');
    task.registerRestartTask();

    AppRegistry.startHeadlessTask(7, 'RNBackgroundActionsRestart', {});
    await jest.runAllTimersAsync();
    expect(HeadlessJsTaskSupport.notifyTaskFinished).not.toHaveBeenCalled();

    await task.stop();
    await jest.runAllTimersAsync();
    expect(HeadlessJsTaskSupport.notifyTaskFinished).toHaveBeenCalledWith(7);
  });
});

test('reports the iOS expiration to the current ride only', async () => {
  const task = createTaskOn('ios');
  const [onFirstExpiration, onSecondExpiration] = [jest.fn(), jest.fn()];
  await task.start({ ...OPTIONS, onExpiration: onFirstExpiration });
  await task.stop();
  await task.start({ ...OPTIONS, onExpiration: onSecondExpiration });

  emitNativeEvent('expiration', {});

  expect(onFirstExpiration).not.toHaveBeenCalled();
  expect(onSecondExpiration).toHaveBeenCalledTimes(1);
});
