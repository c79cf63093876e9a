import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { darkColors } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { backupRoutes } from './routes/backupRoutes';
import { recordingRoutes } from './routes/recordingRoutes';
import { replayRoutes } from './routes/replayRoutes';
import { reviewRoutes } from './routes/reviewRoutes';
import { rideRoutes } from './routes/rideRoutes';
import { segmentRoutes } from './routes/segmentRoutes';
import { sharingRoutes } from './routes/sharingRoutes';
import { socialRoutes } from './routes/socialRoutes';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';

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
  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {ROUTES.map(renderRoute)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
