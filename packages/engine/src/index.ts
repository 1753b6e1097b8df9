// The engine's public surface.

export type * from './alarm/types';
export type * from './model';
export type * from './network/pack';
export type * from './ports';
export { distanceM } from './network/distance';
export { mapNetwork } from './network/networkMap';
export type { NetworkMap, Stop } from './network/networkMap';
export { createAlarm } from './alarm/createAlarm';
export { describeCard, minutesTo } from './alerts/wording';
export { labelLength, MAX_LABEL_LENGTH, MAX_SAVED } from './saved/choices';
export { planFences } from './fences/plan';
export { searchStations } from './search/searchStations';
export { fenceStationId, isLeaveRing } from './fences/circles';
