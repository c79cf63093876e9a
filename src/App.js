import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { clearCaches, createAppStore } from './data/createAppStore';
import { LiveUpdates } from './data/LiveUpdates';
import { ServicesContext } from './data/ServicesContext';
import { i18n } from './i18n/i18n';
import { LaunchGate } from './navigation/LaunchGate';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemeProvider } from './theme/ThemeProvider';

/** `services` comes from `createServices`. `initialState` is a React Navigation state to open at. */
export function App({ services, initialState }) {
  return (
    <AppProviders services={services}>
      <RootNavigator initialState={initialState} />
    </AppProviders>
  );
}

export function AppProviders({ services, children }) {
  const [store] = useState(() => createAppStore(services));
  // On Android the process outlives its Activity while a ride records.
  useEffect(() => () => clearCaches(store), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext.Provider value={services}>
          <Provider store={store}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <LaunchGate>
                  <LiveUpdates />
                  {children}
                </LaunchGate>
              </ThemeProvider>
            </I18nextProvider>
          </Provider>
        </ServicesContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
