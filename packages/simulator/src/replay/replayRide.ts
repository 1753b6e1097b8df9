// Plays a recorded outing to the real alarm on a local phone, and notes when it
// alerted and when it read location. The alarm is told nothing ahead of time.

import { createAlarm, planFences } from '@stop-alarm/engine';
import { shelf } from '@stop-alarm/timetables';
import { TICK_MS } from '../ports/lease';
import { createLocalPhone } from '../ports/localPhone';
import type { LocalPhone } from '../ports/localPhone';
import type { RideInput } from './rideInput';

const GOT_IT_AFTER_MS = 10_000;
/** Far longer than a phone lying still should keep the alarm awake. */
const IDLE_WITHIN_MS = 2 * 3_600_000;

export interface RideResult {
  id: string;
  /** `saved` is an index into the ride's saved stations. Times are seconds. */
  alerts: { t: number; saved: number }[];
  /** The spans in which the app was reading location. */
  locating: [number, number][];
}

/**
 * Leaves the alarm on and idle, fenced for the first fix's position, and gives
 * the station id of each saved stop.
 */
async function setUp(phone: LocalPhone, ride: RideInput): Promise<string[]> {
  const { watcher, clock } = phone.ports;
  const alarm = createAlarm(phone.ports, shelf);
  await alarm.chooseNetwork(ride.network);
  const map = alarm.getMap();
  if (!map) {
    const known = shelf.networks.map(network => network.id).join(', ');
    throw new Error(`network: "${ride.network}" is not one of ${known}`);
  }

  const stationIds: string[] = [];
  for (const { feed, stopId, role } of ride.saved) {
    const id = map.stops.get(`${feed}:${stopId}`)?.station.id;
    if (!id)
      throw new Error(
        `saved: ${ride.network} has no stop "${stopId}" in feed "${feed}"`
      );
    await alarm.addStation(id, { label: null, role });
    stationIds.push(id);
  }

  const [first] = ride.fixes;
  const position = first ? { lat: first[1], lon: first[2] } : null;
  if (position) await phone.moveTo(position);
  const saved = [...new Set(stationIds)];
  await watcher.start(planFences(map, saved, position, watcher.maxFences));
  await alarm.changeSettings({ alarmEnabled: true, leadStops: ride.leadStops });

  phone.setMotion('still');
  while (phone.observe().awake) {
    if (clock.uptime() > IDLE_WITHIN_MS)
      throw new Error('the alarm never went idle on a phone lying still');
    await phone.advance(TICK_MS / 1000);
  }
  return stationIds;
}

/** Rejects, naming the cause, if the ride's network or stops are unknown. */
export async function replayRide(ride: RideInput): Promise<RideResult> {
  const fixes = [...ride.fixes].sort((a, b) => a[0] - b[0]);
  const phone = createLocalPhone({ wakeDelaySec: ride.wakeDelaySec });
  const stationIds = await setUp(phone, { ...ride, fixes });

  const { clock } = phone.ports;
  const start = clock.uptime();
  const elapsed = (): number => clock.uptime() - start;
  const end = ride.shake.length * TICK_MS;
  const result: RideResult = { id: ride.id, alerts: [], locating: [] };
  const taps: { at: number; stationId: string }[] = [];
  let openSpan: [number, number] | null = null;

  phone.subscribe(() => {
    const { posted, locating } = phone.observe();
    const t = elapsed() / 1000;
    for (const { stationId } of posted.slice(result.alerts.length)) {
      result.alerts.push({ t, saved: stationIds.indexOf(stationId) });
      taps.push({ at: elapsed() + GOT_IT_AFTER_MS, stationId });
    }
    if (locating && !openSpan) {
      openSpan = [t, end / 1000];
      result.locating.push(openSpan);
    } else if (!locating && openSpan) {
      openSpan[1] = t;
      openSpan = null;
    }
  });

  const advanceTo = (at: number): Promise<void> =>
    phone.advance((at - elapsed()) / 1000);

  /** No step is longer than a tick, so no tap can arise and fall due in one. */
  function playTo(at: number): Promise<void> {
    if (!taps.length || taps[0].at > at) return advanceTo(at);
    const [tap] = taps.splice(0, 1);
    return advanceTo(tap.at).then(() => {
      phone.tapGotIt(tap.stationId);
      return playTo(at);
    });
  }

  let next = 0;
  for (const [n, shake] of ride.shake.entries()) {
    const knownAt = (n + 1) * TICK_MS;
    for (; next < fixes.length; next++) {
      const [t, lat, lon, accuracyM] = fixes[next];
      const at = Math.round(t * 1000);
      if (at >= knownAt) break;
      await playTo(at);
      await phone.moveTo({ lat, lon, accuracyM });
    }
    await playTo(knownAt - 1);
    phone.setMotion(shake);
    await playTo(knownAt);
  }
  return result;
}
