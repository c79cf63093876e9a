import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings-2';
import Users from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { FriendsScreen } from '../screens/FriendsScreen';
import { RideListScreen } from '../screens/RideListScreen';
import { SegmentListScreen } from '../screens/SegmentListScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Rides', component: RideListScreen, titleKey: 'common.tabs.rides', icon: Route },
  {
    name: 'Corners',
    component: SegmentListScreen,
    titleKey: 'common.tabs.corners',
    icon: CornerUpRight,
  },
  { name: 'Friends', component: FriendsScreen, titleKey: 'common.tabs.friends', icon: Users },
  { name: 'Settings', component: SettingsScreen, titleKey: 'common.tabs.settings', icon: Settings },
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
      {TABS.map(({ name, component, titleKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(titleKey), tabBarIcon: icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
