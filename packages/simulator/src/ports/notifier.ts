// The local Notifier. It records what is posted, and posts a backup that falls
// due whether or not the app is running.

import type { AlertNotice, Notifier } from '@stop-alarm/engine';
import { createInbox } from './inbox';
import type { Recorder } from './recorder';
import type { Timeline } from './timeline';

export interface LocalNotifier {
  port: Notifier;
  tapGotIt(stationId: string): void;
  kill(): void;
}

export function createLocalNotifier(
  timeline: Timeline,
  recorder: Recorder,
  refused: () => boolean
): LocalNotifier {
  const taps = createInbox<string>();
  let cancelTimer = (): void => {};

  const others = (stationId: string): AlertNotice[] =>
    recorder.seen.alerts.filter(alert => alert.stationId !== stationId);

  function post(notice: AlertNotice): void {
    if (refused()) return;
    recorder.record({
      alerts: [...others(notice.stationId), notice],
      posted: [...recorder.seen.posted, { ...notice, at: timeline.now() }],
    });
  }

  /** As on a phone, new words for a banner that is not up put it up. */
  function reword(notice: AlertNotice): void {
    const rest = others(notice.stationId);
    if (rest.length === recorder.seen.alerts.length) post(notice);
    else recorder.record({ alerts: [...rest, notice] });
  }

  function dropBackup(): void {
    cancelTimer();
    recorder.record({ backup: null });
  }

  return {
    port: {
      showCard: card =>
        recorder.answer(() => {
          if (!refused()) recorder.record({ card });
        }),
      hideCard: () => recorder.answer(() => recorder.record({ card: null })),
      showAlert: notice => recorder.answer(() => post(notice)),
      rewordAlert: notice => recorder.answer(() => reword(notice)),
      hideAlert: stationId =>
        recorder.answer(() => recorder.record({ alerts: others(stationId) })),
      scheduleBackup: (notice, at) =>
        recorder.answer(() => {
          cancelTimer();
          cancelTimer = timeline.after(at - timeline.now(), () => {
            dropBackup();
            post(notice);
          });
          recorder.record({ backup: { ...notice, at } });
        }),
      cancelBackup: () => recorder.answer(dropBackup),
      onGotIt: taps.listen,
    },
    tapGotIt: taps.post,
    kill: taps.close,
  };
}
