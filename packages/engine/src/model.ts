// What the rider saves, and what the alarm shows of a ride. None of it holds a
// coordinate.

export type Role = 'destination' | 'transfer';

export interface SavedStation {
  id: string;
  stationId: string;
  label: string | null;
  role: Role;
  createdAt: string;
}

export interface Settings {
  networkId: string | null;
  alarmEnabled: boolean;
  leadStops: 1 | 2;
  voiceInEarbuds: boolean;
}

export interface RideState {
  status: 'idle' | 'atStation' | 'riding' | 'alerting';
  lastFixStationId: string | null;
  lastFixAt: number | null;
  lineId: string | null;
  direction: 1 | -1 | null;
  estimatedStationId: string | null;
  alertedStationIds: string[];
}

/** How far the train is from a saved station. */
export interface Approach {
  stationId: string;
  stopsAway: number;
  secondsAway: number;
}

export interface RideCard {
  /** The current or last station. */
  stationId: string;
  /** True when no recent fix backs it. */
  estimated: boolean;
  /** The next saved station on the likeliest route, if it has one. */
  next: Approach | null;
}

export interface Alert {
  stationId: string;
  firedAt: number;
  state: 'active' | 'acknowledged' | 'expired';
}
