// The ride card on the lock screen, posted only when its words change.

import { createOutlet } from '../alarm/attempt';
import type { Notice, Ports } from '../ports';
import { sameNotice } from './wording';

export interface LockScreenCard {
  show(notice: Notice | null): void;
  retry(): void;
}

export function createLockScreenCard({ notifier }: Ports): LockScreenCard {
  const outlet = createOutlet();
  let showing: Notice | null = null;

  // A card left by a dead process would never count down again.
  void outlet.send(() => notifier.hideCard());

  return {
    show(notice) {
      if (sameNotice(notice, showing)) return;
      showing = notice;
      void outlet.send(() =>
        notice ? notifier.showCard(notice) : notifier.hideCard()
      );
    },
    retry: outlet.retry,
  };
}
