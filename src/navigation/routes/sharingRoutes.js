import { PrivacyZoneEditorScreen } from '../../screens/PrivacyZoneEditorScreen';
import { PrivacyZonesScreen } from '../../screens/PrivacyZonesScreen';
import { ShareScreen } from '../../screens/ShareScreen';

export const sharingRoutes = [
  { name: 'PrivacyZones', component: PrivacyZonesScreen },
  { name: 'PrivacyZoneEditor', component: PrivacyZoneEditorScreen },
  { name: 'Share', component: ShareScreen, isDark: true },
];
