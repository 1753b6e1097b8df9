// Drops the rest of a double tap where the first half puts something costly
// under the thumb: the alarm's switch, another alert, or a confirmation's yes.

import type { GestureResponderEvent } from 'react-native';
import { SIZE } from '../theme';

/** Twice the systems' double-tap time, for someone just woken. */
const DOUBLE_TAP_MS = 600;

let last = { x: 0, y: 0, at: 0, guarded: false };

/** Guards the spot of the press being handled, until the tapping there pauses. */
export function ignoreRepeats(): void {
  last.guarded = true;
}

/** A screen reader's press has no position, so it is always admitted. */
export function admit(press?: GestureResponderEvent): boolean {
  if (!press) return true;
  const { pageX: x, pageY: y } = press.nativeEvent;
  const at = press.timeStamp;
  const repeat =
    last.guarded &&
    Math.abs(at - last.at) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < SIZE.target;
  last = { x, y, at, guarded: repeat };
  return !repeat;
}
