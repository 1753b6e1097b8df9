// What really happened on an outing. The alarm never sees it. Times are seconds
// from the outing's start, and `saved` is an index into its saved stations.

import * as v from 'valibot';
import { parseRide } from '../replay/rideInput';
import type { RideInput } from '../replay/rideInput';

const Seconds = v.number();
const Index = v.pipe(v.number(), v.integer(), v.minValue(0));

const TrueStop = v.object({
  name: v.string(),
  lat: v.number(),
  lon: v.number(),
  arrive: Seconds,
  saved: v.nullable(Index),
  /** The timetable's time since the leg's first stop. */
  scheduled: Seconds,
});

const TruthSchema = v.object({
  kind: v.string(),
  /** "dark" and "no train" are scored apart from all the rest. */
  signal: v.string(),
  trains: v.string(),
  /** The alerts due: on time from `earliest`, and early from `entered`. */
  expect: v.array(
    v.object({
      saved: Index,
      entered: Seconds,
      earliest: Seconds,
      arrive: Seconds,
    })
  ),
  /** Alerts that are neither due nor false. */
  allow: v.array(v.object({ saved: Index, start: Seconds, end: Seconds })),
  /** When the phone lay still. */
  still: v.array(v.tuple([Seconds, Seconds])),
  legs: v.array(
    v.object({
      line: v.string(),
      entered: Seconds,
      stops: v.pipe(v.array(TrueStop), v.nonEmpty()),
    })
  ),
});

export type Truth = v.InferOutput<typeof TruthSchema>;
export type KnownRide = RideInput & { truth: Truth };

/** Throws an error that names the field at fault. */
export function parseKnownRide(line: string): KnownRide {
  const ride = parseRide(line);
  const { truth } = JSON.parse(line.trim());
  if (!truth) throw new Error('truth: missing, so the ride cannot be scored');
  const parsed = v.safeParse(TruthSchema, truth, { abortEarly: true });
  if (parsed.success) return { ...ride, truth: parsed.output };
  const [issue] = parsed.issues;
  const path = ['truth', v.getDotPath(issue)].filter(Boolean).join('.');
  throw new Error(`${path}: ${issue.message}`);
}
