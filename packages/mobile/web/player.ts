// Runs the local phone's clock from the browser's, and plays a journey to the
// phone five seconds at a time.

import type { Alarm, NetworkMap } from '@stop-alarm/engine';
import { createSenses, MOMENT_SEC, Outing } from '@stop-alarm/simulator';
import type { Leg, LocalPhone, Moment, Signal } from '@stop-alarm/simulator';

const FRAME_MS = 50;
/** A hidden tab's timers stall. Time stalls with them, and does not leap. */
const LONGEST_FRAME_MS = 1000;
const PLATFORM_WAIT_SEC = 60;
/** Long enough for the alarm to end the ride and stop reading location. */
const REST_SEC = 360;
/** Before a ride: enough steps for a fix, then at most this long a rest. */
const STROLL_MOMENTS = 6;
const SETTLE_MOMENTS = 240;

export interface Controls {
  speed: number;
  signal: Signal;
  held: boolean;
}

export interface PlayerState extends Controls {
  /** The journey being played, and the truth about it now. */
  ride: { legs: Leg[]; moment: Moment; arrived: boolean } | null;
}

export interface Player {
  getState(): PlayerState;
  subscribe(listener: () => void): () => void;
  set(change: Partial<Controls>): void;
  play(map: NetworkMap, legs: Leg[]): void;
  stop(): void;
}

export const isAboard = ({ activity }: Moment): boolean =>
  ['running', 'dwelling', 'held'].includes(activity);

export function createPlayer(phone: LocalPhone, alarm: Alarm): Player {
  const listeners = new Set<() => void>();
  let state: PlayerState = {
    speed: 60,
    signal: 'good',
    held: false,
    ride: null,
  };
  let seed = 0;
  let sense = createSenses(seed);
  let ahead: Moment[] = [];
  /** Everything that moves the clock takes its turn here. */
  let turn = Promise.resolve();

  function update(change: Partial<PlayerState>): void {
    state = { ...state, ...change };
    listeners.forEach(listener => listener());
  }

  function inTurn(work: () => Promise<void>): Promise<void> {
    turn = turn.then(work).catch(reportError);
    return turn;
  }

  async function live(moment: Moment): Promise<void> {
    const { shake, fix } = sense(moment, state.signal);
    phone.setMotion(shake);
    if (fix) await phone.moveTo(fix);
    await phone.advance(MOMENT_SEC);
  }

  /**
   * Carries the rider to where the ride starts and lets the alarm fall asleep
   * there, so that it is the station's geofence that wakes it.
   */
  async function settleAt(start: Moment): Promise<void> {
    if (alarm.getState().ride.status !== 'idle') return;
    await alarm.recheck();
    for (let n = 0; n < STROLL_MOMENTS; n++) await live(start);
    for (let n = 0; n < SETTLE_MOMENTS && phone.observe().awake; n++)
      await live({ ...start, activity: 'still' });
  }

  async function end(): Promise<void> {
    update({ ride: null, held: false });
    phone.setMotion('still');
    const { ride, settings } = alarm.getState();
    if (ride.status === 'idle' || !settings.alarmEnabled) return;
    // The rider has vanished from a train, which the alarm cannot know.
    await alarm.changeSettings({ alarmEnabled: false });
    await alarm.changeSettings({ alarmEnabled: true });
  }

  async function step(): Promise<void> {
    const { ride, held } = state;
    if (!ride) return phone.advance(MOMENT_SEC);
    const { networkId } = ride.legs[0].calls[0].station;
    const leftNetwork = networkId !== alarm.getState().settings.networkId;
    if (!ahead.length || leftNetwork) return end();
    const moment: Moment =
      held && isAboard(ahead[0])
        ? { ...ahead[0], activity: 'held' }
        : ahead.shift()!;
    update({ ride: { ...ride, moment, arrived: !ahead.some(isAboard) } });
    await live(moment);
  }

  /** An alert plays in real time, so that it can be seen and answered. */
  const speedNow = (): number =>
    state.ride && alarm.getState().ride.status !== 'alerting' ? state.speed : 1;

  async function runClock(): Promise<void> {
    let owedSec = 0;
    for (let last = performance.now(); ;) {
      await new Promise(resolve => setTimeout(resolve, FRAME_MS));
      const now = performance.now();
      owedSec += (Math.min(now - last, LONGEST_FRAME_MS) / 1000) * speedNow();
      last = now;
      while (owedSec >= MOMENT_SEC) {
        await inTurn(step);
        owedSec = speedNow() === 1 ? 0 : owedSec - MOMENT_SEC;
      }
    }
  }
  void runClock();

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set: update,
    play: (map, legs) =>
      void inTurn(async () => {
        if (state.ride) return;
        sense = createSenses(++seed);
        ahead = new Outing(map, { seed })
          .travel(legs, { waitSec: PLATFORM_WAIT_SEC })
          .walkOut()
          .lieStill(REST_SEC)
          .moments.slice();
        await settleAt(ahead[0]);
        update({ ride: { legs, moment: ahead[0], arrived: false } });
      }),
    stop: () => void inTurn(end),
  };
}
