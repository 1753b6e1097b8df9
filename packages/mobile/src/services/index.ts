// Puts the phone's adapters together as the alarm's ports.

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ports } from '@stop-alarm/engine';
import { createAudioRoute } from './audioRoute';
import { clock } from './clock';
import { createMotion } from './motion';
import { createNotifier } from './notifier';
import { permissions } from './permissions';
import { createStationWatcher } from './stationWatcher';
import { createVibrator } from './vibrator';
import { createVoice } from './voice';

export function createPhonePorts(): Ports {
  const motion = createMotion();
  return {
    watcher: createStationWatcher(),
    clock,
    motion,
    notifier: createNotifier(),
    vibrator: createVibrator(motion.ignoreFor),
    audioRoute: createAudioRoute(),
    voice: createVoice(),
    permissions,
    // The default store is left out of iOS backups; a named one may not be.
    storage: AsyncStorage,
  };
}
