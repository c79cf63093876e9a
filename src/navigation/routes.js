/**
 * The screens above the tabs, by route name. Each is loaded when it is first opened, which keeps
 * them, and Skia, out of the launch. `isDark` keeps a screen dark in the light appearance too.
 */
export const ROUTES = {
  MountCheck: { getComponent: () => require('../screens/MountCheckScreen').MountCheckScreen },
  Recording: {
    getComponent: () => require('../screens/RecordingScreen').RecordingScreen,
    isDark: true,
    options: { gestureEnabled: false, animation: 'fade' },
  },
  Processing: {
    getComponent: () => require('../screens/ProcessingScreen').ProcessingScreen,
    isDark: true,
  },

  RideSummary: {
    getComponent: () => require('../screens/RideSummaryScreen').RideSummaryScreen,
    isDark: true,
  },
  RideMap: { getComponent: () => require('../screens/RideMapScreen').RideMapScreen, isDark: true },
  Accuracy: {
    getComponent: () => require('../screens/AccuracyScreen').AccuracyScreen,
    isDark: true,
  },
  CornerList: {
    getComponent: () => require('../screens/CornerListScreen').CornerListScreen,
    isDark: true,
  },
  CornerDetail: {
    getComponent: () => require('../screens/CornerDetailScreen').CornerDetailScreen,
    isDark: true,
  },
  BrakingZoneList: {
    getComponent: () => require('../screens/BrakingZoneListScreen').BrakingZoneListScreen,
    isDark: true,
  },
  BrakingZoneDetail: {
    getComponent: () => require('../screens/BrakingZoneDetailScreen').BrakingZoneDetailScreen,
    isDark: true,
  },
  WheelieDetail: {
    getComponent: () => require('../screens/WheelieDetailScreen').WheelieDetailScreen,
    isDark: true,
  },
  Tire: { getComponent: () => require('../screens/TireScreen').TireScreen, isDark: true },
  // On iOS, dragging a slider from the left edge would otherwise go back.
  Replay: {
    getComponent: () => require('../screens/ReplayScreen').ReplayScreen,
    isDark: true,
    options: { gestureEnabled: false },
  },
  Crop: {
    getComponent: () => require('../screens/CropScreen').CropScreen,
    isDark: true,
    options: { gestureEnabled: false },
  },
  Export: { getComponent: () => require('../screens/ExportScreen').ExportScreen, isDark: true },
  Share: { getComponent: () => require('../screens/ShareScreen').ShareScreen, isDark: true },

  SegmentMap: { getComponent: () => require('../screens/SegmentMapScreen').SegmentMapScreen },
  SegmentDetail: {
    getComponent: () => require('../screens/SegmentDetailScreen').SegmentDetailScreen,
    isDark: true,
  },
  PassComparison: {
    getComponent: () => require('../screens/PassComparisonScreen').PassComparisonScreen,
    isDark: true,
  },

  Account: { getComponent: () => require('../screens/AccountScreen').AccountScreen },
  SharedRide: {
    getComponent: () => require('../screens/SharedRideScreen').SharedRideScreen,
    isDark: true,
  },
  PrivacyZones: { getComponent: () => require('../screens/PrivacyZonesScreen').PrivacyZonesScreen },
  PrivacyZoneEditor: {
    getComponent: () => require('../screens/PrivacyZoneEditorScreen').PrivacyZoneEditorScreen,
  },
  Backup: { getComponent: () => require('../screens/BackupScreen').BackupScreen },
  SafetyNotice: { getComponent: () => require('../screens/SafetyNoticeScreen').SafetyNoticeScreen },
  Licences: { getComponent: () => require('../screens/LicencesScreen').LicencesScreen },
};

export const ONBOARDING_ROUTE = {
  getComponent: () => require('../screens/OnboardingScreen').OnboardingScreen,
};

export const TAB_ROUTES = {
  Rides: { getComponent: () => require('../screens/RideListScreen').RideListScreen },
  Corners: { getComponent: () => require('../screens/SegmentListScreen').SegmentListScreen },
  Friends: { getComponent: () => require('../screens/FriendsScreen').FriendsScreen },
  Settings: { getComponent: () => require('../screens/SettingsScreen').SettingsScreen },
};
