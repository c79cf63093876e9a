import { AccountScreen } from '../../screens/AccountScreen';
import { SharedRideScreen } from '../../screens/SharedRideScreen';

export const socialRoutes = [
  { name: 'Account', component: AccountScreen },
  { name: 'SharedRide', component: SharedRideScreen, isDark: true },
];
