// The simulator's public surface.

export { createLocalPhone } from './ports/localPhone';
export type { LocalPhone } from './ports/localPhone';
export type { Observed } from './ports/recorder';
export { replayRide } from './replay/replayRide';
export type { RideResult } from './replay/replayRide';
export type { RideInput } from './replay/rideInput';
export { findJourney } from './playback/journey';
export { Outing } from './playback/outing';
export { callsOf, routesOf } from './playback/routes';
export type { Leg } from './playback/routes';
export { createSenses, MOMENT_SEC } from './playback/senses';
export type { Moment, Signal } from './playback/senses';
export { judgeRide } from './scoring/judge';
