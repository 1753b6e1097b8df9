// The preview's suggestions for a ride, and the shortcuts that set one up
// through the alarm's own methods.

import type {
  Alarm,
  NetworkMap,
  PermissionStep,
  Station,
} from '@stop-alarm/engine';
import { routesOf } from '@stop-alarm/simulator';

/** Far enough to see the estimate move, near enough to reach an alert soon. */
const SUGGESTED_STOPS = 4;

export const PERMISSION_STEPS: PermissionStep[] = [
  'location',
  'notifications',
  'motion',
];

/** The station with the most lines. */
export const hubOf = (map: NetworkMap): Station =>
  map.pack.stations.reduce((a, b) => (b.lines.length > a.lines.length ? b : a));

/** A few stops before a station, on its most frequent train with that many. */
export function originFor(map: NetworkMap, stationId: string): string {
  let best = { id: stationId, stops: 0 };
  for (const { calls } of routesOf(map)) {
    const at = calls.findIndex(call => call.station.id === stationId);
    const stops = Math.min(at, SUGGESTED_STOPS);
    if (stops > best.stops) best = { id: calls[at - stops].station.id, stops };
  }
  return best.id;
}

/** Answers the system's prompts as the panel says to. */
export async function answerPrompts(alarm: Alarm): Promise<void> {
  for (const step of PERMISSION_STEPS) await alarm.requestPermission(step);
}

/**
 * Does whatever the rider has not yet done in the app: chooses a network, saves
 * a station and switches on. False when a save fails.
 */
export async function setUpAlarm(
  alarm: Alarm,
  stationId?: string
): Promise<boolean> {
  if (!alarm.getMap()) await alarm.chooseNetwork(alarm.networks[0].id);
  const map = alarm.getMap();
  if (!map) return false;
  if (!alarm.getState().saved.length)
    await alarm.addStation(stationId ?? hubOf(map).id, {
      label: null,
      role: 'destination',
    });
  if (!alarm.getState().settings.alarmEnabled) {
    await alarm.changeSettings({ alarmEnabled: true });
    await answerPrompts(alarm);
  }
  return alarm.getState().settings.alarmEnabled;
}
