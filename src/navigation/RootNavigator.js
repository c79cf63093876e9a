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
import { backupRoutes } from './routes/backupRoutes';
import { onboardingRoute, recordingRoutes } from './routes/recordingRoutes';
import { replayRoutes } from './routes/replayRoutes';
import { reviewRoutes } from './routes/reviewRoutes';
import { rideRoutes } from './routes/rideRoutes';
import { segmentRoutes } from './routes/segmentRoutes';
import { sharingRoutes } from './routes/sharingRoutes';
import { socialRoutes } from './routes/socialRoutes';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';
import { useRecorderNavigation } from './useRecorderNavigation';

const Stack = createNativeStackNavigator();

const ROUTES = [
  ...rideRoutes,
  ...recordingRoutes,
  ...reviewRoutes,
  ...replayRoutes,
  ...segmentRoutes,
  ...sharingRoutes,
  ...socialRoutes,
  ...backupRoutes,
];

const darkOptions = { contentStyle: { backgroundColor: darkColors.background } };

function renderRoute({ name, component, isDark = false, options }) {
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      options={{ ...(isDark && darkOptions), ...options }}
      layout={({ children }) => <ScreenLayout isDark={isDark}>{children}</ScreenLayout>}
    />
  );
}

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
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboardingCompleted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {ROUTES.map(renderRoute)}
          </>
        ) : (
          renderRoute(onboardingRoute)
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
