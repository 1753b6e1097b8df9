// Gives the screens the running alarm. It lives outside React, so screens
// subscribe to just the part they show.

import type { Alarm, AlarmState, NetworkMap } from '@stop-alarm/engine';
import { createContext, useContext, useSyncExternalStore } from 'react';

export const AlarmContext = createContext<Alarm | null>(null);

export function useAlarm(): Alarm {
  const alarm = useContext(AlarmContext);
  if (!alarm) throw new Error('useAlarm needs an AlarmContext above it.');
  return alarm;
}

/** `select` must return a primitive or a part of the state, never a new object. */
export function useAlarmState<T>(select: (state: AlarmState) => T): T {
  const alarm = useAlarm();
  return useSyncExternalStore(alarm.subscribe, () => select(alarm.getState()));
}

/** For the screens behind the network picker. */
export function useNetworkMap(): NetworkMap {
  const alarm = useAlarm();
  const map = useSyncExternalStore(alarm.subscribe, () => alarm.getMap());
  if (!map) throw new Error('useNetworkMap needs a chosen network.');
  return map;
}
