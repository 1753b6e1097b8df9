// The alarm, the local phone under it and the player that moves the phone, with
// hooks that follow each.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAlarm } from '@stop-alarm/engine';
import type { AlarmState } from '@stop-alarm/engine';
import { createLocalPhone } from '@stop-alarm/simulator';
import type { Observed } from '@stop-alarm/simulator';
import { shelf } from '@stop-alarm/timetables';
import { useSyncExternalStore } from 'react';
import { createPlayer } from './player';
import type { PlayerState } from './player';
import { answerPrompts } from './trips';

export const phone = createLocalPhone({
  storage: AsyncStorage,
  startAt: Date.now(),
});

/** Earbuds, so that the first alert is spoken too. */
export const FIRST_OUTPUT = 'headphones';
phone.setAudioOutput(FIRST_OUTPUT);

export const alarm = createAlarm(phone.ports, shelf);
export const player = createPlayer(phone, alarm);

/** A real phone remembers its prompts' answers. This one forgets on a reload. */
export const ready = alarm.ready.then(async () => {
  if (alarm.getState().settings.alarmEnabled) await answerPrompts(alarm);
});

export const useAlarmNow = (): AlarmState =>
  useSyncExternalStore(alarm.subscribe, alarm.getState);

export const usePhone = (): Observed =>
  useSyncExternalStore(phone.subscribe, phone.observe);

export const usePlayer = (): PlayerState =>
  useSyncExternalStore(player.subscribe, player.getState);
