// The app's routes and what each is given.

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PermissionStep } from '@stop-alarm/engine';

export type Routes = {
  NetworkPicker: { changing: true } | undefined;
  Home: undefined;
  StationPicker: undefined;
  /** Edits the station if it is saved, and otherwise adds it. */
  StationDetail: { stationId: string };
  Permissions: { steps: PermissionStep[] };
  Preferences: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
