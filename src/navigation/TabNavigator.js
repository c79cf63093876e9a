import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings-2';
import Users from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { TAB_ROUTES } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Rides', titleKey: 'common.tabs.rides', icon: Route },
  { name: 'Corners', titleKey: 'common.tabs.corners', icon: CornerUpRight },
  { name: 'Friends', titleKey: 'common.tabs.friends', icon: Users },
  { name: 'Settings', titleKey: 'common.tabs.settings', icon: Settings },
];

const renderTabBar = props => <TabBar {...props} />;
const renderLayout = ({ children }) => <ScreenLayout isTab>{children}</ScreenLayout>;

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderLayout}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, titleKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={TAB_ROUTES[name].getComponent}
          options={{ title: t(titleKey), tabBarIcon: icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
