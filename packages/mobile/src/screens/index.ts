// The app's screens.

export { default as AboutScreen } from './AboutScreen';
export { default as HomeScreen } from './HomeScreen';
export { default as NetworkPickerScreen } from './NetworkPickerScreen';
export { default as PermissionsScreen } from './PermissionsScreen';
export { default as PreferencesScreen } from './PreferencesScreen';
export { default as StationDetailScreen } from './StationDetailScreen';
export { default as StationPickerScreen } from './StationPickerScreen';
