// Fences and staying awake, through our native module.

import { fenceStationId, isLeaveRing } from '@stop-alarm/engine';
import type { Fence, StationWatcher } from '@stop-alarm/engine';
import { Platform } from 'react-native';
import Native from '../../specs/NativeStationWatcher';
import type { WatchedCircle } from '../../specs/NativeStationWatcher';
import { createFixes } from './fixes';

type Listener = (fenceId: string) => void;

function watched(fence: Fence): WatchedCircle {
  if (isLeaveRing(fence)) return { ...fence, riderSide: 'inside' };
  // A rider may live inside a station's circle, but never an entry ring.
  const isRing = fenceStationId(fence.id) === null;
  return { ...fence, riderSide: isRing ? 'outside' : 'either' };
}

export function createStationWatcher(): StationWatcher {
  const entering: Listener[] = [];
  const leaving: Listener[] = [];
  let lastSerial = 0;

  Native.onCrossing(({ serial, fenceId, entered }) => {
    lastSerial = serial;
    for (const listener of entered ? entering : leaving) listener(fenceId);
  });

  /** The phone holds crossings back until both kinds have a listener. */
  function add(listeners: Listener[], listener: Listener): void {
    listeners.push(listener);
    if (entering.length > 0 && leaving.length > 0) Native.listen();
  }

  return {
    maxFences: Platform.OS === 'ios' ? 20 : 100,
    start: fences => Native.setFences(fences.map(watched)),
    stop: () => Native.setFences([]),
    registered: () => Native.getFences(),
    onEnter: listener => add(entering, listener),
    onExit: listener => add(leaving, listener),
    stayAwake: () => Native.stayAwake(),
    sleep: () => Native.sleep(lastSerial),
    ...createFixes(),
  };
}
