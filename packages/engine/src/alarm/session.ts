// Feeds the ride tracker and does what it reports. The tracker alone decides
// when the phone is awake and reading location; an alert only keeps it awake.

import type { Alerter } from '../alerts/alerter';
import { fenceStationId } from '../fences/plan';
import type { Fix, MotionReading, Ports } from '../ports';
import { ASLEEP, NO_RIDE, reduceRide, reportRide } from '../tracker/ride';
import type { DueAlert, Goals, RideEvent, RideReport } from '../tracker/types';
import { attempt } from './attempt';
import type { Fencer } from './fencer';
import { createSighter } from './sightings';

export interface Session {
  /** New goals apply at once. Null, for an alarm that is off, drops the ride. */
  aim(goals: Goals | null): void;
  cross(fenceId: string, entered: boolean): void;
  wake(): void;
  startRide(): void;
  tick(): void;
  /** Asks for fixes afresh: a request made without permission stays dead. */
  resubscribe(): void;
  /** Brings the phone and the screens up to date after the alerter changed. */
  refresh(): void;
}

/** Something to switch on and off. A call that throws is made again next time. */
function createSwitch(on: () => void, off: () => void): (to: boolean) => void {
  let isOn = false;
  return to => {
    if (to === isOn) return;
    isOn = to;
    if (!attempt(to ? on : off)) isOn = !to;
  };
}

export function createSession(
  { clock, motion, watcher }: Ports,
  alerter: Alerter,
  fencer: Fencer,
  onReport: (report: RideReport) => void
): Session {
  const sight = createSighter(clock);
  let goals: Goals | null = null;
  let ride = NO_RIDE;
  let report = ASLEEP;

  const sense = createSwitch(
    () => motion.start(),
    () => motion.stop()
  );
  const locate = createSwitch(
    () => watcher.startFixes(handleFix),
    () => watcher.stopFixes()
  );

  function obey(due: DueAlert[] = []): void {
    alerter.follow(report, due);
    const awake = report.awake || alerter.ringing() || alerter.testPending();
    // Awake first and asleep last: the phone allows the rest only in between.
    if (awake) attempt(() => watcher.stayAwake());
    else fencer.settle();
    sense(awake);
    locate(report.locating);
    if (!awake) attempt(() => watcher.sleep());
    onReport(report);
  }

  function feed(event: RideEvent): void {
    if (!goals) return obey();
    const step = reduceRide(ride, event, goals);
    ride = step.ride;
    report = reportRide(ride, goals);
    // Fences planned from a wild fix would guard the wrong part of town.
    if (event.type === 'fix' && !step.ignored) fencer.see(event.fix);
    obey(step.due);
  }

  function handleFix(raw: Fix): void {
    const fix = report.locating && sight(raw);
    if (fix) feed({ type: 'fix', at: clock.uptime(), fix });
  }

  function wake(stationId: string | null = null): void {
    feed({ type: 'wake', at: clock.uptime(), stationId });
  }

  function readMotion(): MotionReading | null {
    let reading: MotionReading | null = null;
    attempt(() => (reading = motion.read()));
    return reading;
  }

  return {
    aim(next) {
      goals = next;
      if (!next) {
        ride = NO_RIDE;
        report = ASLEEP;
      }
      // The wake also brings the fix that new fences are planned from.
      wake();
    },

    cross(fenceId, entered) {
      fencer.cross(fenceId, entered);
      const id = fenceStationId(fenceId);
      // A fence from before an update may name a station that has since gone.
      const stationId = id !== null && goals?.map.stations.has(id) ? id : null;
      if (entered && stationId !== null)
        feed({ type: 'entry', at: clock.uptime(), stationId });
      else wake(stationId);
    },

    wake,
    startRide: () => feed({ type: 'manual', at: clock.uptime() }),

    tick() {
      alerter.tick();
      if (report.awake)
        feed({ type: 'tick', at: clock.uptime(), motion: readMotion() });
      else obey();
    },

    resubscribe() {
      locate(false);
      obey();
    },

    refresh: obey,
  };
}
