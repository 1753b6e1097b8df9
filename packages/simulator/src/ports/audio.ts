// The local audio route and voice. The voice speaks on any route, so keeping it
// off the speaker is left to the alarm, where tests can see it.

import type { AudioOutput, AudioRoute, Voice } from '@stop-alarm/engine';
import type { Recorder } from './recorder';
import type { Timeline } from './timeline';

/** About as long as "Next stop" and a station's name take to say. */
const SPEECH_MS = 3000;

export interface LocalAudio {
  route: AudioRoute;
  voice: Voice;
  setOutput(output: AudioOutput): void;
  kill(): void;
}

export function createLocalAudio(
  timeline: Timeline,
  recorder: Recorder
): LocalAudio {
  let output: AudioOutput = 'speaker';
  let onChange: ((output: AudioOutput) => void) | null = null;
  let cancelFinish = (): void => {};

  function finish(): void {
    cancelFinish();
    recorder.record({ speaking: false });
  }

  return {
    route: {
      current: () => recorder.answer(() => output),
      onChange(listener) {
        onChange = listener;
      },
    },
    voice: {
      speak: text =>
        recorder.answer(() => {
          cancelFinish();
          cancelFinish = timeline.after(SPEECH_MS, finish);
          const spoken = [...recorder.seen.spoken, text];
          recorder.record({ speaking: true, spoken });
        }),
      stop: () => recorder.answer(finish),
    },
    setOutput(next) {
      if (next === output) return;
      output = next;
      onChange?.(next);
    },
    kill() {
      onChange = null;
      finish();
    },
  };
}
