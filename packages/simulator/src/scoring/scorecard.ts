// Adds judged rides up into the benchmark's table.

import type { Judgement, Verdict } from './judge';
import type { KnownRide } from './truth';

export const HEADLINES = ['some signal', 'dark', 'no train'];

/** The three shares are percentages of the alerts due, or null with none due. */
export interface Score {
  rides: number;
  onTime: number | null;
  early: number | null;
  overslept: number | null;
  falsePer100: number;
  stillReadSec: number;
  locatingMin: number;
}

export interface Scorecard {
  add(ride: KnownRide, judgement: Judgement): void;
  /** The headline rows, then the rows that split them. */
  rows(): Record<string, Score>;
}

function rowsFor({ network, truth }: KnownRide): string[] {
  const kind = `kind ${truth.kind}`;
  switch (truth.signal) {
    case 'dark':
      return ['dark'];
    case 'no train':
      return ['no train', kind];
    default:
      return [
        'some signal',
        kind,
        `network ${network}`,
        `signal ${truth.signal}`,
        `trains ${truth.trains}`,
      ];
  }
}

/** A ratio to one decimal place. */
const per = (part: number, whole: number): number =>
  Math.round((part * 10) / whole) / 10;

function score(judged: Judgement[]): Score {
  const rides = judged.length;
  const verdicts = judged.flatMap(each => each.verdicts);
  const count = (...kinds: Verdict[]): number =>
    verdicts.filter(verdict => kinds.includes(verdict)).length;
  const due = verdicts.length - count('false');
  const share = (...kinds: Verdict[]): number | null =>
    due ? per(100 * count(...kinds), due) : null;
  const total = (field: 'stillReadSec' | 'locatingSec'): number =>
    judged.reduce((sum, each) => sum + each[field], 0);
  return {
    rides,
    onTime: share('onTime'),
    early: share('early'),
    overslept: share('late', 'missed'),
    falsePer100: per(100 * count('false'), rides),
    stillReadSec: Math.round(total('stillReadSec')),
    locatingMin: per(total('locatingSec'), 60 * rides),
  };
}

export function createScorecard(): Scorecard {
  const judged = new Map<string, Judgement[]>();
  return {
    add(ride, judgement) {
      for (const row of rowsFor(ride)) {
        if (!judged.has(row)) judged.set(row, []);
        judged.get(row)!.push(judgement);
      }
    },
    rows: () =>
      Object.fromEntries(
        [...new Set([...HEADLINES, ...[...judged.keys()].sort()])]
          .filter(row => judged.has(row))
          .map(row => [row, score(judged.get(row)!)])
      ),
  };
}
