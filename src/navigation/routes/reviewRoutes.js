import { BrakingZoneDetailScreen } from '../../screens/BrakingZoneDetailScreen';
import { BrakingZoneListScreen } from '../../screens/BrakingZoneListScreen';
import { CornerDetailScreen } from '../../screens/CornerDetailScreen';
import { CornerListScreen } from '../../screens/CornerListScreen';
import { TireScreen } from '../../screens/TireScreen';
import { WheelieDetailScreen } from '../../screens/WheelieDetailScreen';

export const reviewRoutes = [
  { name: 'CornerList', component: CornerListScreen, isDark: true },
  { name: 'CornerDetail', component: CornerDetailScreen, isDark: true },
  { name: 'BrakingZoneList', component: BrakingZoneListScreen, isDark: true },
  { name: 'BrakingZoneDetail', component: BrakingZoneDetailScreen, isDark: true },
  { name: 'WheelieDetail', component: WheelieDetailScreen, isDark: true },
  { name: 'Tire', component: TireScreen, isDark: true },
];
