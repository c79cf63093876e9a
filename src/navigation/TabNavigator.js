import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings-2';
import Users from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

// As in routes.js, each screen is loaded when it is first opened.
const TABS = [
  {
    name: 'Rides',
    getComponent: () => require('../screens/RideListScreen').RideListScreen,
    titleKey: 'common.tabs.rides',
    icon: Route,
  },
  {
    name: 'Corners',
    getComponent: () => require('../screens/SegmentListScreen').SegmentListScreen,
    titleKey: 'common.tabs.corners',
    icon: CornerUpRight,
  },
  {
    name: 'Friends',
    getComponent: () => require('../screens/FriendsScreen').FriendsScreen,
    titleKey: 'common.tabs.friends',
    icon: Users,
  },
  {
    name: 'Settings',
    getComponent: () => require('../screens/SettingsScreen').SettingsScreen,
    titleKey: 'common.tabs.settings',
    icon: Settings,
  },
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
      {TABS.map(({ name, getComponent, titleKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{ title: t(titleKey), tabBarIcon: icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
