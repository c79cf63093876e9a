import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './createConnectivity';

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('reads %j as online: %s', async (state, expectedIsOnline) => {
  NetInfo.fetch.mockResolvedValueOnce(state);

  expect(await createConnectivity().isOnline()).toBe(expectedIsOnline);
});

test('reports a lost connection', () => {
  const onChange = jest.fn();
  createConnectivity().subscribe(onChange);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });

  expect(onChange).toHaveBeenCalledWith(false);
});
