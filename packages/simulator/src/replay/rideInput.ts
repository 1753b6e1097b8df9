// One recorded outing, as the replay reads it from a line of JSON.

import { MAX_SAVED } from '@stop-alarm/engine';
import * as v from 'valibot';

const between = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const Amount = v.pipe(v.number(), v.finite(), v.minValue(0));

const RideSchema = v.object({
  id: v.string(),
  network: v.string(),
  leadStops: v.picklist([1, 2]),
  saved: v.pipe(
    v.array(
      v.object({
        feed: v.string(),
        stopId: v.string(),
        role: v.picklist(['destination', 'transfer']),
      })
    ),
    v.maxLength(MAX_SAVED, `At most ${MAX_SAVED} stations can be saved`)
  ),
  /** Every fix the phone could get: seconds, latitude, longitude, accuracy. */
  fixes: v.array(
    v.tuple([Amount, between(-90, 90), between(-180, 180), Amount])
  ),
  /** One entry for each 5 s. The last ends the outing. */
  shake: v.array(Amount),
  wakeDelaySec: Amount,
});

export type RideInput = v.InferOutput<typeof RideSchema>;

const RideLine = v.pipe(v.string(), v.trim(), v.parseJson(), RideSchema);

/** Throws an error that names the field at fault. */
export function parseRide(line: string): RideInput {
  const parsed = v.safeParse(RideLine, line, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  const field = v.getDotPath(issue);
  if (!field) throw new Error(issue.message);
  const cause = issue.input === undefined ? 'missing' : issue.message;
  throw new Error(`${field}: ${cause}`);
}
