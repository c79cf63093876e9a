import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App, AppProviders } from '../src/App';
import { updateSettings } from '../src/storage/settingsStorage';
import { createTestServices } from './createTestServices';

/**
 * Renders the whole app, past onboarding unless `settings` says otherwise.
 * `route` and `params` open a screen above the tabs.
 */
export async function renderApp({ services = createTestServices(), route, params, settings } = {}) {
  await updateSettings(services.keyValueStore, {
    safetyAcknowledged: true,
    onboardingCompleted: true,
    ...settings,
  });
  const initialState = route && { routes: [{ name: 'Tabs' }, { name: route, params }] };
  render(<App services={services} initialState={initialState} />);
  await act(async () => {});
  return services;
}

/** Renders one component inside the app's providers, without a navigator. */
export async function renderComponent(element, services = createTestServices()) {
  render(<AppProviders services={services}>{element}</AppProviders>);
  await act(async () => {});
  return services;
}

/** Jest runs no layout; this gives `element`, or its nearest parent with `onLayout`, a size. */
export function setLayout(element, { width = 390, height = 300 } = {}) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function openTab(name) {
  const tab = await screen.findByRole('tab', { name });
  await act(async () => fireEvent.press(tab));
}
