// Recognises the rest of a double tap on a control that has just gone. Got it
// leaves the alarm's switch, or another alert's Got it, under a sleepy thumb.

import type { GestureResponderEvent } from 'react-native';
import { SIZE } from '../theme';

/** Twice the systems' double-tap time, for someone just woken. */
const DOUBLE_TAP_MS = 600;

let last: { x: number; y: number; at: number } | null = null;

export function guardSpot(press?: GestureResponderEvent): void {
  if (!press) return;
  const { pageX, pageY } = press.nativeEvent;
  last = { x: pageX, y: pageY, at: press.timeStamp };
}

/** A screen reader's press has no position, so it never is one. */
export function isRepeat(press?: GestureResponderEvent): boolean {
  if (!press || !last) return false;
  const { pageX, pageY } = press.nativeEvent;
  return (
    Math.abs(press.timeStamp - last.at) < DOUBLE_TAP_MS &&
    Math.hypot(pageX - last.x, pageY - last.y) < SIZE.target
  );
}
