import { AccuracyScreen } from '../../screens/AccuracyScreen';
import { LicencesScreen } from '../../screens/LicencesScreen';
import { RideMapScreen } from '../../screens/RideMapScreen';
import { RideSummaryScreen } from '../../screens/RideSummaryScreen';

export const rideRoutes = [
  { name: 'RideSummary', component: RideSummaryScreen, isDark: true },
  { name: 'RideMap', component: RideMapScreen, isDark: true },
  { name: 'Accuracy', component: AccuracyScreen, isDark: true },
  { name: 'Licences', component: LicencesScreen },
];
