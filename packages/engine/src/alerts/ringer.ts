// The life of an alert: a banner, a pulse each tick and the voice, until Got it
// or ten minutes. Vibration always goes first and waits on nothing.

import { attempt, createOutlet } from '../alarm/attempt';
import type { Outlet } from '../alarm/attempt';
import type { WordedAlert } from '../alarm/types';
import type { AlertNotice, Ports } from '../ports';
import type { Announcer } from './announcer';
import { sameNotice } from './wording';
import type { Wording } from './wording';

export const ALERT_LIFE_MS = 10 * 60_000;
/** Pulses closer than this would be felt as one, so they are sent as one. */
const PULSE_GAP_MS = 1000;

export interface Ringer {
  /** The latest alert for each station. The same array until it changes. */
  list(): WordedAlert[];
  /** The newest active alert. */
  ringing(): AlertNotice | null;
  raise(wording: Wording): void;
  /** Changes the words of an active alert, and nothing else about it. */
  reword(wording: Wording): void;
  /** Lists an alert that the rider answered before it could be raised. */
  record(wording: Wording): void;
  /** False if the station had no active alert. */
  acknowledge(stationId: string): boolean;
  /** Silences and forgets alerts. */
  remove(matches: (alert: WordedAlert) => boolean): void;
  /** Takes down a banner that is not this process's own. */
  hideStray(stationId: string): void;
  tick(): void;
}

export function createRinger(ports: Ports, announcer: Announcer): Ringer {
  const { clock, notifier, vibrator } = ports;
  let alerts: WordedAlert[] = [];
  const active = new Map<string, { notice: AlertNotice; expiresAt: number }>();
  const banners = new Map<string, Outlet>();
  let pulsedAt = -Infinity;

  function banner(stationId: string): Outlet {
    const outlet = banners.get(stationId) ?? createOutlet();
    banners.set(stationId, outlet);
    return outlet;
  }

  function hide(stationId: string): void {
    void banner(stationId).send(() => notifier.hideAlert(stationId));
  }

  function pulse(): void {
    const at = clock.uptime();
    if (at - pulsedAt < PULSE_GAP_MS) return;
    if (attempt(() => vibrator.pulse())) pulsedAt = at;
  }

  function add(wording: Wording, state: WordedAlert['state']): void {
    const { notice, transfer } = wording;
    alerts = [
      ...alerts.filter(alert => alert.stationId !== notice.stationId),
      { ...notice, transfer, state, firedAt: clock.now() },
    ];
  }

  function amend(stationId: string, change: Partial<WordedAlert>): void {
    alerts = alerts.map(alert =>
      alert.stationId === stationId ? { ...alert, ...change } : alert
    );
  }

  function end(stationId: string, state: WordedAlert['state']): boolean {
    if (!active.delete(stationId)) return false;
    amend(stationId, { state });
    announcer.drop(stationId);
    hide(stationId);
    return true;
  }

  return {
    list: () => alerts,
    ringing: () =>
      active.size ? [...active.values()][active.size - 1].notice : null,
    raise(wording) {
      const { notice } = wording;
      const expiresAt = clock.uptime() + ALERT_LIFE_MS;
      active.set(notice.stationId, { notice, expiresAt });
      add(wording, 'active');
      pulse();
      void banner(notice.stationId).send(() => notifier.showAlert(notice));
      announcer.say(notice.stationId, wording.speech());
    },
    reword({ notice, transfer }) {
      const ringing = active.get(notice.stationId);
      if (!ringing || sameNotice(ringing.notice, notice)) return;
      ringing.notice = notice;
      amend(notice.stationId, { ...notice, transfer });
      void banner(notice.stationId).send(() => notifier.rewordAlert(notice));
    },
    record: wording => add(wording, 'acknowledged'),
    acknowledge: stationId => end(stationId, 'acknowledged'),
    remove(matches) {
      const gone = alerts.filter(matches).map(alert => alert.stationId);
      if (gone.length === 0) return;
      gone.forEach(stationId => end(stationId, 'acknowledged'));
      alerts = alerts.filter(alert => !gone.includes(alert.stationId));
    },
    hideStray(stationId) {
      if (!active.has(stationId)) hide(stationId);
    },
    tick() {
      for (const [stationId, { expiresAt }] of active)
        if (clock.uptime() >= expiresAt) end(stationId, 'expired');
      if (active.size) pulse();
      banners.forEach(outlet => outlet.retry());
    },
  };
}
