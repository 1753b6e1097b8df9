// Runs one change to what is stored, and keeps the reason if it is refused.

import type { SaveResult } from '@stop-alarm/engine';
import { useRef, useState } from 'react';
import { REFUSALS } from '../config/wording';

interface Saver {
  /** Why the last change was refused, in the rider's words. */
  problem: string | null;
  save(change: () => Promise<SaveResult>, onSaved?: () => void): Promise<void>;
}

export function useSave(): Saver {
  const [problem, setProblem] = useState<string | null>(null);
  const busy = useRef(false);

  const save: Saver['save'] = async (change, onSaved) => {
    // The second half of a double tap would be refused as a duplicate.
    if (busy.current) return;
    busy.current = true;
    setProblem(null);
    const result = await change().finally(() => (busy.current = false));
    if (result === 'saved') onSaved?.();
    else setProblem(REFUSALS[result]);
  };

  return { problem, save };
}
