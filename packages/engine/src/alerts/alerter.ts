// Turns what the tracker reports into what the rider feels, sees and hears:
// alerts, the lock-screen card, the backup and the test alert.

import type { WordedAlert } from '../alarm/types';
import type { NetworkMap } from '../network/networkMap';
import type { Ports } from '../ports';
import { NO_CHOICES } from '../saved/choices';
import type { Choices } from '../saved/choices';
import type { DueAlert, RideReport } from '../tracker/types';
import { createAnnouncer } from './announcer';
import { createBackup } from './backup';
import { createLockScreenCard } from './lockScreenCard';
import { ALERT_LIFE_MS, createRinger } from './ringer';
import {
  describeAlert,
  describeCard,
  describeTest,
  TEST_ALERT_ID,
} from './wording';
import type { Coming, Wording } from './wording';

/** Long enough to lock the phone and put it in a pocket. */
const TEST_DELAY_MS = 10_000;

export interface Alerter {
  list(): WordedAlert[];
  ringing(): boolean;
  testPending(): boolean;
  /** Stations whose backup the rider answered ahead of the tracker. */
  answered(): string[];
  /** Applies the rider's choices at once, silencing what they rule out. */
  choose(choices: Choices, map: NetworkMap | null): void;
  /** Call it after every event, and after any other call here. */
  follow(report: RideReport, due: DueAlert[]): void;
  tick(): void;
  test(): void;
  gotIt(stationId: string): void;
  /** Got it on a notification, which may be a backup or a dead process's. */
  gotNotification(stationId: string): void;
  /** Takes down the banners that a dead process left showing. */
  sweep(): void;
}

export function createAlerter(ports: Ports): Alerter {
  const { clock } = ports;
  const announcer = createAnnouncer(ports);
  const ringer = createRinger(ports, announcer);
  const backup = createBackup(ports);
  const card = createLockScreenCard(ports);

  let choices = NO_CHOICES;
  let map: NetworkMap | null = null;
  let status: RideReport['state']['status'] = 'idle';
  let testAt: number | null = null;
  let swept = true;
  let trainAtId: string | undefined;
  /** Until when each answered backup stands in for its station's alert. */
  const answered = new Map<string, number>();

  /** Null for a station that is not, or is no longer, to be alerted for. */
  function word(coming: Coming): Wording | null {
    const { stationId } = coming;
    const saved = choices.saved.find(each => each.stationId === stationId);
    if (!saved || !map || answered.has(stationId)) return null;
    return describeAlert(coming, saved, map);
  }

  const wordBackup = (stationId: string, stopsAway = 1): Wording | null =>
    word({ stationId, stopsAway, estimated: true });

  const wordTest = (): Wording =>
    describeTest(map?.stations.get(choices.saved[0]?.stationId)?.name);

  function sweep(): void {
    if (swept) return;
    swept = true;
    choices.saved.forEach(each => ringer.hideStray(each.stationId));
    ringer.hideStray(TEST_ALERT_ID);
  }

  function followStatus(next: typeof status): void {
    if (status === 'idle') ringer.remove(alert => alert.state !== 'active');
    if (status === 'riding') backup.cancel();
    if (next === 'idle') answered.clear();
    status = next;
  }

  /** A rider who wakes minutes later needs to know where the train is by then. */
  function keepCurrent({ card: now, reachedIds, state }: RideReport): void {
    if (!now || !ringer.ringing()) return;
    for (const stationId of state.alertedStationIds) {
      const wording = word({
        stationId,
        stopsAway: now.next?.stationId === stationId ? now.next.stopsAway : 0,
        trainAtStationId: now.stationId,
        estimated: now.estimated,
        reached: reachedIds.includes(stationId),
      });
      if (wording) ringer.reword(wording);
    }
  }

  /** There is one backup, so it stands behind whatever comes first. */
  function cover(forecast: RideReport['forecast']): void {
    const ringing = ringer.ringing();
    if (ringing) return backup.cover(ringing, 0);
    if (testAt !== null)
      return backup.cover(wordTest().notice, testAt - clock.uptime());
    const next =
      forecast &&
      wordBackup(forecast.alert.stationId, forecast.alert.stopsAway);
    if (next) backup.cover(next.notice, forecast.inMs);
    else backup.release();
  }

  return {
    list: ringer.list,
    ringing: () => ringer.ringing() !== null,
    testPending: () => testAt !== null,
    answered: () => [...answered.keys()],

    choose(next, nextMap) {
      const stays = (stationId: string): boolean =>
        next.saved.some(each => each.stationId === stationId);
      const removed = choices.saved.filter(each => !stays(each.stationId));
      const off = !next.settings.alarmEnabled;
      const stopped =
        off &&
        (choices.settings.alarmEnabled ||
          nextMap !== map ||
          (removed.length > 0 && next.saved.length === 0));

      if (stopped) testAt = null;
      ringer.remove(
        ({ stationId }) =>
          stopped || (stationId !== TEST_ALERT_ID && !stays(stationId))
      );
      removed.forEach(each => ringer.hideStray(each.stationId));
      if (stopped || removed.length > 0) backup.cancel();
      if (stopped) answered.clear();
      announcer.allow(next.settings.voiceInEarbuds);
      if (nextMap !== map) swept = false;
      choices = next;
      map = nextMap;
    },

    follow(report, due) {
      if (report.state.status !== status) followStatus(report.state.status);
      // Left up into a new ride, an old banner's Got it would use up its alert.
      if (!report.awake || status !== 'idle') sweep();
      for (const [stationId, until] of answered)
        if (clock.uptime() >= until) answered.delete(stationId);

      if (report.card?.stationId !== trainAtId) keepCurrent(report);
      trainAtId = report.card?.stationId;
      for (const alert of due) {
        const wording = word(alert);
        if (wording) ringer.raise(wording);
        answered.delete(alert.stationId);
      }
      card.show(report.card && map && describeCard(report.card, map));
      cover(report.forecast);
    },

    tick() {
      ringer.tick();
      if (testAt !== null && clock.uptime() >= testAt) {
        testAt = null;
        ringer.raise(wordTest());
      }
      card.retry();
      backup.retry();
    },

    test() {
      testAt ??= clock.uptime() + TEST_DELAY_MS;
    },

    gotIt(stationId) {
      if (ringer.acknowledge(stationId)) backup.cancel();
    },

    gotNotification(stationId) {
      backup.cancel();
      if (ringer.acknowledge(stationId)) return;
      ringer.hideStray(stationId);
      if (stationId === TEST_ALERT_ID) testAt = null;
      if (ringer.list().some(alert => alert.stationId === stationId)) return;

      const wording = wordBackup(stationId);
      if (!wording) return;
      ringer.record(wording);
      // With no ride to tie it to, it must lapse before it can mute a later one.
      answered.set(
        stationId,
        status === 'riding' ? Infinity : clock.uptime() + ALERT_LIFE_MS
      );
    },

    sweep,
  };
}
