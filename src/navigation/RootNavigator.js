import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useSettings } from '../data/settings';
import { darkColors } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { ONBOARDING_ROUTE, ROUTES } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';
import { useRecorderNavigation } from './useRecorderNavigation';

const Stack = createNativeStackNavigator();

// A back swipe starts only at the edge, so that it leaves charts and maps their own drags.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const darkOptions = { contentStyle: { backgroundColor: darkColors.background } };

function renderRoute(name, { getComponent, isDark = false, options }) {
  return (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={getComponent}
      options={{ ...(isDark && darkOptions), ...options }}
      layout={({ children }) => <ScreenLayout isDark={isDark}>{children}</ScreenLayout>}
    />
  );
}

const onboardingScreen = renderRoute('Onboarding', ONBOARDING_ROUTE);

export function RootNavigator({ initialState }) {
  const { isDark } = useTheme();
  const { onboardingCompleted } = useSettings();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useRecorderNavigation(isReady && onboardingCompleted ? navigationRef : null);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={isDark ? DarkTheme : DefaultTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {onboardingCompleted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {Object.entries(ROUTES).map(([name, route]) => renderRoute(name, route))}
          </>
        ) : (
          onboardingScreen
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
