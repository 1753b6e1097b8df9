// Holds one ride's alerts and location reading against the truth.

import type { RideResult } from '../replay/replayRide';
import type { Truth } from './truth';

/** Less warning than this, and the rider is still seated as the doors close. */
const GET_UP_SEC = 15;
/** An alert this long after arrival is late. Any later, and it is false. */
export const LATE_WITHIN_SEC = 120;
/** How long the alarm has to notice that the phone lies still. */
const NOTICE_STILL_SEC = 120;

export type Verdict = 'onTime' | 'early' | 'late' | 'missed' | 'false';

export interface Judgement {
  /** One for each alert that was due, then one for each false alert. */
  verdicts: Verdict[];
  stillReadSec: number;
  locatingSec: number;
}

type Span = [number, number];

const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);

const overlap = (a: Span, b: Span): number =>
  Math.max(0, Math.min(a[1], b[1]) - Math.max(a[0], b[0]));

export function judgeRide(truth: Truth, result: RideResult): Judgement {
  const unexplained = [...result.alerts].sort((a, b) => a.t - b.t);
  /** Accounts for a station's first alert within a span, and gives its time. */
  function explain(saved: number, [from, to]: Span): number | null {
    const index = unexplained.findIndex(
      alert => alert.saved === saved && from <= alert.t && alert.t <= to
    );
    return index < 0 ? null : unexplained.splice(index, 1)[0].t;
  }

  const verdicts: Verdict[] = [];
  for (const { saved, entered, earliest, arrive } of truth.expect) {
    const t = explain(saved, [entered, arrive + LATE_WITHIN_SEC]);
    if (t === null) verdicts.push('missed');
    else if (arrive - t < GET_UP_SEC) verdicts.push('late');
    else verdicts.push(t >= earliest ? 'onTime' : 'early');
  }
  for (const { saved, start, end } of truth.allow) explain(saved, [start, end]);

  const longStill = truth.still.map(([from, to]): Span => [
    from + NOTICE_STILL_SEC,
    to,
  ]);
  return {
    verdicts: [...verdicts, ...unexplained.map((): Verdict => 'false')],
    stillReadSec: sum(
      result.locating.flatMap(on => longStill.map(still => overlap(on, still)))
    ),
    locatingSec: sum(result.locating.map(([from, to]) => to - from)),
  };
}
