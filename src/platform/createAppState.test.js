import { AppState } from 'react-native';
import { createAppState } from './createAppState';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reads the state %s as active: %s', (state, expectedIsActive) => {
  const appState = createAppState();
  const onChange = jest.fn();
  appState.subscribe(onChange);

  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);

  expect(appState.isActive()).toBe(expectedIsActive);
  expect(onChange).toHaveBeenCalledWith(expectedIsActive);
});
