import { PassComparisonScreen } from '../../screens/PassComparisonScreen';
import { SegmentDetailScreen } from '../../screens/SegmentDetailScreen';
import { SegmentMapScreen } from '../../screens/SegmentMapScreen';

export const segmentRoutes = [
  { name: 'SegmentMap', component: SegmentMapScreen },
  { name: 'SegmentDetail', component: SegmentDetailScreen, isDark: true },
  { name: 'PassComparison', component: PassComparisonScreen, isDark: true },
];
