// Scores the alarm on a file of rides, or on a seeded mix of modelled ones,
// beside two simple baselines.

import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { parseArgs } from 'node:util';
import { createGunzip } from 'node:zlib';
import { mapNetwork } from '@stop-alarm/engine';
import { shelf } from '@stop-alarm/timetables';
import { drawRide } from '../playback/mix';
import { replayRide } from '../replay/replayRide';
import { BASELINES } from '../scoring/baselines';
import { judgeRide } from '../scoring/judge';
import { createScorecard, HEADLINES } from '../scoring/scorecard';
import { parseKnownRide } from '../scoring/truth';
import type { KnownRide } from '../scoring/truth';

const MIX_RIDES_PER_NETWORK = 100;

const USAGE = `Usage: npm run bench:rides -- [RIDES] [--faults]

  RIDES     One ride per line, with its truth, as .jsonl or .jsonl.gz.
            Without it, a seeded mix of modelled rides is scored.
  --faults  Lists each ride that had an early, late, missed or false alert.`;

function* mixedRides(): Generator<KnownRide> {
  let seed = 0;
  for (const { id } of shelf.networks) {
    const map = mapNetwork(shelf.load(id));
    for (let n = 0; n < MIX_RIDES_PER_NETWORK; n++) yield drawRide(map, ++seed);
  }
}

/** Says where an error arose. */
const within = (place: string, error: unknown): Error =>
  new Error(`${place}: ${(error as Error).message}`, { cause: error });

async function* ridesIn(file: string): AsyncGenerator<KnownRide> {
  // npm runs scripts from the project's root, not from where the user typed.
  const bytes = createReadStream(resolve(process.env.INIT_CWD ?? '', file));
  const input = file.endsWith('.gz')
    ? pipeline(bytes, createGunzip(), () => {})
    : bytes;
  let number = 0;
  let place = file;
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      place = `${file}, line ${++number}`;
      if (line.trim()) yield parseKnownRide(line);
      place = file;
    }
  } catch (error) {
    throw within(place, error);
  }
}

async function bench(file: string | undefined, faults: boolean): Promise<void> {
  const scorecard = createScorecard();
  const baselines = Object.entries(BASELINES).map(([name, alarm]) => ({
    name,
    alarm,
    card: createScorecard(),
  }));
  let count = 0;
  let replayMs = 0;

  for await (const ride of file ? ridesIn(file) : mixedRides()) {
    const { id, truth } = ride;
    const started = performance.now();
    const result = await replayRide(ride).catch(error => {
      throw within(`Ride ${id}`, error);
    });
    replayMs += performance.now() - started;
    count++;

    const judgement = judgeRide(truth, result);
    scorecard.add(ride, judgement);
    for (const { alarm, card } of baselines)
      card.add(ride, judgeRide(truth, alarm(ride)));
    if (faults && judgement.verdicts.some(verdict => verdict !== 'onTime'))
      console.log(
        `${id} (${truth.kind}, ${truth.signal}): ${judgement.verdicts.join(', ')}`
      );
  }
  if (!count) throw new Error(`${file} holds no rides.`);

  console.log(`The alarm, on ${file ?? 'a seeded mix of modelled rides'}:`);
  console.table(scorecard.rows());
  console.log(
    `Replayed ${count} rides in ${(replayMs / 1000).toFixed(1)} s. These are simulation results, not field results.`
  );
  for (const { name, card } of baselines) {
    console.log(`\nBaseline: ${name}, told the route`);
    const rows = Object.entries(card.rows());
    console.table(
      Object.fromEntries(rows.filter(([row]) => HEADLINES.includes(row)))
    );
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { faults: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length > 1) throw new Error(USAGE);
  await bench(positionals[0], Boolean(values.faults));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
