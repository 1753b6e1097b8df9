// The alarm as the screens, the preview and the replay see it: one state to
// read, and the things a rider can do.

import type {
  Alert,
  RideCard,
  RideState,
  SavedStation,
  Settings,
} from '../model';
import type { NetworkMap } from '../network/networkMap';
import type { PackShelf } from '../network/pack';
import type { AlertNotice, Obstacle, PermissionStep } from '../ports';

/** An alert with its words, the same in the app and on the lock screen. */
export interface WordedAlert extends Alert, AlertNotice {
  transfer: boolean;
}

export interface AlarmState {
  /** False until storage has been read. */
  loaded: boolean;
  settings: Settings;
  saved: SavedStation[];
  ride: RideState;
  card: RideCard | null;
  alerts: WordedAlert[];
  obstacles: Obstacle[];
  /** True between asking for a test alert and its arrival. */
  testPending: boolean;
}

export type SaveResult =
  'saved' | 'full' | 'duplicate' | 'labelTooLong' | 'failed';

export type StationFields = Pick<SavedStation, 'label' | 'role'>;

export interface Alarm {
  readonly networks: PackShelf['networks'];
  /** Resolves once storage is read and the fences are armed. */
  readonly ready: Promise<void>;
  /** The same object, and the same parts of it, until they change. */
  getState(): AlarmState;
  subscribe(listener: () => void): () => void;
  /** The chosen network, or null before there is one. */
  getMap(): NetworkMap | null;

  /** Choosing a different network clears the saved stations. */
  chooseNetwork(networkId: string): Promise<SaveResult>;
  addStation(stationId: string, fields: StationFields): Promise<SaveResult>;
  editStation(id: string, fields: StationFields): Promise<SaveResult>;
  removeStation(id: string): Promise<SaveResult>;
  changeSettings(
    change: Partial<Omit<Settings, 'networkId'>>
  ): Promise<SaveResult>;

  requestPermission(step: PermissionStep): Promise<void>;
  openSettings(obstacle: Obstacle): Promise<void>;
  /** Rereads permissions and re-arms. Call it when the app comes to the front. */
  recheck(): Promise<void>;

  /** "Start ride now", for a geofence that is late or not allowed. */
  startRide(): void;
  /** Fires an alert after a delay long enough to lock the phone. */
  testAlert(): void;
  gotIt(stationId: string): void;
}
