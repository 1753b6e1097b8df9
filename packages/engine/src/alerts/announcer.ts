// Speaks each alert once, and only into earbuds. An alert raised on the speaker
// waits, in case earbuds go in before it ends.

import { ask, attempt } from '../alarm/attempt';
import type { AudioOutput, Ports } from '../ports';

export interface Announcer {
  allow(allowed: boolean): void;
  say(stationId: string, speech: string): void;
  /** Stops an alert's speech, or forgets it if it was never spoken. */
  drop(stationId: string): void;
}

export function createAnnouncer({ audioRoute, voice }: Ports): Announcer {
  const unspoken = new Map<string, string>();
  const spoken = new Set<string>();
  let allowed = false;
  let routeChanges = 0;

  function stop(): void {
    if (spoken.size === 0) return;
    spoken.clear();
    attempt(() => voice.stop());
  }

  function follow(output: AudioOutput): void {
    if (output !== 'headphones' && output !== 'bluetooth') return stop();
    for (const [stationId, speech] of unspoken) {
      unspoken.delete(stationId);
      spoken.add(stationId);
      attempt(() => voice.speak(speech));
    }
  }

  attempt(() =>
    audioRoute.onChange(output => {
      routeChanges++;
      follow(output);
    })
  );

  return {
    allow(next) {
      allowed = next;
      if (allowed) return;
      unspoken.clear();
      stop();
    },
    say(stationId, speech) {
      if (!allowed) return;
      unspoken.set(stationId, speech);
      const asked = routeChanges;
      void ask(() => audioRoute.current(), 'speaker').then(output => {
        // Earbuds pulled out while the answer was on its way make it stale.
        if (asked === routeChanges) follow(output);
      });
    },
    drop(stationId) {
      unspoken.delete(stationId);
      if (spoken.has(stationId)) stop();
    },
  };
}
