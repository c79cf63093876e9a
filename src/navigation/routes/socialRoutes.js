import { SharedRideScreen } from '../../screens/SharedRideScreen';

export const socialRoutes = [{ name: 'SharedRide', component: SharedRideScreen, isDark: true }];
