// The engine's public surface.

export type * from './alarm/types';
export type * from './model';
export type * from './network/pack';
export type * from './ports';
export { distanceM } from './network/distance';
export { mapNetwork } from './network/networkMap';
export type { NetworkMap, Stop } from './network/networkMap';
