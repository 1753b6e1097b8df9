// Stands between the alarm and the local phone, making chosen port methods fail
// and noting each breach of the alarm's invariants as it happens.

import { MAX_SAVED } from '@stop-alarm/engine';

const ALERT_LIFE_MS = 10 * 60_000;
/** A phone counts as lying still after this long without movement. */
const STILL_MS = 120_000;
const COORDINATE = /\b(40\.[67]|73\.9)\d{2,}|"l(at|on)"/;

export const FALLIBLE = [
  'watcher.start',
  'watcher.stop',
  'watcher.registered',
  'watcher.startFixes',
  'motion.start',
  'motion.read',
  'notifier.showCard',
  'notifier.hideCard',
  'notifier.showAlert',
  'notifier.rewordAlert',
  'notifier.hideAlert',
  'notifier.scheduleBackup',
  'vibrator.pulse',
  'audioRoute.current',
  'voice.speak',
  'permissions.check',
  'storage.getItem',
  'storage.setItem',
];

export function watchOver(rig, map) {
  const { phone, state, seen } = rig;
  const { ports } = phone;
  const { uptime } = ports.clock;
  const breaches = [];
  const forbid = (happened, what) => happened && breaches.push(what);

  let failing = [];
  let output = 'speaker';
  let lyingStill = false;
  /** The last time the app could not know that the phone lay still. */
  let unsureAt = uptime();
  let alertedThisRide = [];
  /** When each unanswered alert was raised. */
  const raisedAt = new Map();
  let pulseAt = null;

  const isTest = stationId => !map.stations.has(stationId);
  const checkSaved = ({ stationId }) =>
    forbid(
      !isTest(stationId) &&
        !state().saved.some(each => each.stationId === stationId),
      'an alert for an unsaved station'
    );
  const checkText = (text, where) =>
    forbid(COORDINATE.test(JSON.stringify(text)), `a coordinate in ${where}`);

  const checks = {
    'notifier.showAlert': checkSaved,
    'notifier.rewordAlert': checkSaved,
    'notifier.scheduleBackup': checkSaved,
    'storage.setItem': (_, text) => checkText(text, 'storage'),
    'watcher.start': fences =>
      fences.forEach(({ lat, lon }) =>
        forbid(
          !map.pack.stations.some(station =>
            [station, ...station.platforms].some(
              at => at.lat === lat && at.lon === lon
            )
          ),
          'a fence centred off the timetable'
        )
      ),
    'voice.speak': () => {
      forbid(output === 'speaker', 'speech on the speaker');
      forbid(!state().settings.voiceInEarbuds, 'speech while switched off');
    },
    'vibrator.pulse': () => {
      if (pulseAt !== uptime()) judgePulse();
      pulseAt = uptime();
    },
  };

  /** Judged afterwards, as an alert's first pulse comes before it is published. */
  function judgePulse() {
    if (pulseAt === null) return;
    forbid(
      ![...raisedAt.values()].some(at => pulseAt - at < ALERT_LIFE_MS),
      'a pulse after Got it or 10 minutes'
    );
    pulseAt = null;
  }

  for (const name of FALLIBLE) {
    const [port, method] = name.split('.');
    const real = ports[port][method];
    ports[port][method] = (...args) => {
      checks[name]?.(...args);
      if (failing.includes(name)) throw new Error('Broken');
      return real(...args);
    };
  }

  // An alert's words change while it rings.
  const keyOf = alert => `${alert.stationId} ${alert.firedAt} ${alert.state}`;
  let known = [];
  function followState() {
    const { alerts, ride, saved } = state();
    if (ride.alertedStationIds.length === 0) alertedThisRide = [];
    for (const alert of alerts) {
      const { stationId } = alert;
      if (alert.state !== 'active' || known.includes(keyOf(alert))) continue;
      raisedAt.set(stationId, uptime());
      if (isTest(stationId)) continue;
      forbid(alertedThisRide.includes(stationId), 'a second alert in one ride');
      alertedThisRide.push(stationId);
    }
    known = alerts.map(keyOf);
    judgePulse();
    forbid(saved.length > MAX_SAVED, 'too many stations');
    forbid(
      new Set(saved.map(each => each.stationId)).size < saved.length,
      'a duplicate station'
    );
    checkText(state(), 'the state');
  }
  rig.alarm.subscribe(followState);

  let reads = seen().locationReads;
  phone.subscribe(() => {
    if (seen().locationReads === reads) return;
    reads = seen().locationReads;
    forbid(!state().settings.alarmEnabled, 'a location read while off');
    const blind = failing.some(name => name.startsWith('motion.'));
    forbid(
      lyingStill && !blind && !suspended && uptime() - unsureAt > STILL_MS,
      'a location read while still'
    );
  });

  // A suspended app cannot feel the phone being put down.
  let suspended = false;
  phone.subscribe(() => {
    if (!suspended || !seen().awake) return;
    suspended = false;
    unsureAt = uptime();
  });

  return {
    breaches() {
      judgePulse();
      forbid(seen().speaking && output === 'speaker', 'speech on the speaker');
      forbid(
        seen().locating && !state().settings.alarmEnabled,
        'location on while off'
      );
      return breaches;
    },
    fail(methods) {
      failing = methods;
      unsureAt = uptime();
    },
    setMotion(reading) {
      const still = reading === 'still' || reading === 0.01;
      if (!still || !lyingStill) unsureAt = uptime();
      lyingStill = still;
      phone.setMotion(reading);
    },
    setAudioOutput(next) {
      output = next;
      phone.setAudioOutput(next);
    },
    noteGotIt(stationId) {
      judgePulse();
      raisedAt.delete(stationId);
    },
    suspend() {
      phone.suspend();
      suspended = true;
    },
    async restart() {
      raisedAt.clear();
      await rig.restart();
      rig.alarm.subscribe(followState);
      followState();
    },
  };
}
