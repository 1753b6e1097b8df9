// A phone made of fake native modules. Everything above them is real: index.js,
// the adapters, the alarm, and the libraries' own JavaScript.

import { dirname } from 'node:path';
import { createFakeAudio } from './fakeAudio';
import { createFakeNotifee } from './fakeNotifee';
import { createFakePermissions } from './fakePermissions';
import { createFakeSenses } from './fakeSenses';
import { createFakeWatcher } from './fakeWatcher';

export const PLATFORMS = ['ios', 'android'];

const PERMISSIONS_LIBRARY = dirname(
  require.resolve('react-native-permissions')
);
const NOTIFEE_EVENT = 'app.notifee.notification-event';
const NOTIFEE_EVENT_TYPES = { swipe: 0, open: 1, action: 2 };

const settle = () => new Promise(resolve => setImmediate(resolve));

/** The two methods that NativeEventEmitter asks of a module. */
const emitting = module => ({
  ...module,
  addListener() {},
  removeListeners() {},
});

export function createFakePhone(os) {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const stored = new Map();
  let running = null;
  let seconds = 0;

  const emit = (name, body) => running?.events.emit(name, body);
  const senses = createFakeSenses(os, emit);
  const centre = createFakeNotifee(os);
  const audio = createFakeAudio();
  const permissions = createFakePermissions();
  const watcher = createFakeWatcher({
    limit: os === 'ios' ? 20 : 100,
    startProcess: () => running ?? launch(),
  });
  const pulse = () => phone.pulses++;
  const rewired = new WeakSet();
  const makeButtonDismiss = id => rewired.add(centre.showing.get(id));

  /** A new process, with no JavaScript of ours loaded yet. */
  function boot() {
    jest.resetModules();
    const native = require('react-native');
    native.Platform.OS = os;
    native.Platform.Version = 36;
    Object.assign(native.NativeModules, {
      StationWatcher: watcher.module,
      AudioRoute: audio.route,
      AlarmVibrator: os === 'android' ? { vibrate: pulse } : null,
      LockScreen: os === 'android' ? { makeButtonDismiss } : null,
      NotifeeApiModule: emitting(centre.module),
      RNCGeolocation: emitting(senses.geolocation),
      RNSensorsAccelerometer: emitting(senses.accelerometer),
      TextToSpeech: emitting(audio.speech),
      RNPermissions: permissions.module,
    });
    // Android ignores this one in the background.
    if (os === 'ios') native.Vibration.vibrate = pulse;
    native.Linking.sendIntent = permissions.module.openSettings;

    // Jest resolves platform files for iOS alone.
    for (const file of ['methods', 'permissions'])
      jest.doMock(`${PERMISSIONS_LIBRARY}/${file}.ios.js`, () =>
        jest.requireActual(`${PERMISSIONS_LIBRARY}/${file}.${os}.js`)
      );
    jest.doMock('@react-native-async-storage/async-storage', () => ({
      async getItem(key) {
        if (phone.storageLocked) throw new Error('The phone is locked.');
        return stored.get(key) ?? null;
      },
      setItem: async (key, value) => void stored.set(key, value),
    }));
    jest.doMock('../../../App', () => ({ default: () => null }));

    running = { events: native.DeviceEventEmitter, tasks: {} };
    Object.assign(native.AppRegistry, {
      registerHeadlessTask: (name, provide) => (running.tasks[name] = provide),
      registerComponent: (_name, provide) => (running.screens = provide),
    });
  }

  function launch() {
    boot();
    require('../../../index');
  }

  const phone = {
    watcher,
    senses,
    centre,
    audio,
    permissions,
    stored,
    storageLocked: false,
    pulses: 0,
    settle,
    isRunning: () => running !== null,

    /** The adapters alone, with no alarm on top. */
    ports() {
      boot();
      return require('..').createPhonePorts();
    },

    /** Opens the app, and returns the alarm that its screens are given. */
    async open() {
      if (!running) launch();
      const { alarm } = running.screens()().props;
      await alarm.ready;
      return alarm;
    },

    kill() {
      running = null;
      watcher.reset();
      senses.reset();
    },

    /** Lets time pass. `at` gives the position each second, or null for no signal. */
    async wait(duration, at = () => null) {
      for (let second = 0; second < duration; second++) {
        jest.advanceTimersByTime(1000);
        watcher.uptime += 1000;
        const position = at(second);
        if (position) watcher.moveTo(position);
        // A sleeping process gets neither samples nor fixes.
        if (watcher.isAwake()) {
          senses.sample();
          if (position) senses.fix(position);
          else senses.loseSignal();
        }
        if (++seconds % 5 === 0) watcher.tick();
        centre.deliverDue();
        await settle();
      }
    },

    /** A touch on the lock screen, which starts the process if need be. */
    async touch(id, gesture = 'action') {
      const notification = centre.showing.get(id);
      const isButton = os === 'android' && gesture === 'action';
      // Notifee's own button gets no further than the prompt to unlock.
      if (isButton && !rewired.has(notification)) return;
      const event = {
        type: NOTIFEE_EVENT_TYPES[isButton ? 'swipe' : gesture],
        detail: { notification },
      };
      if (!running) launch();
      if (os === 'ios') emit(`${NOTIFEE_EVENT}-background`, event);
      else await running.tasks[NOTIFEE_EVENT]()(event);
      await settle();
    },
  };
  return phone;
}
