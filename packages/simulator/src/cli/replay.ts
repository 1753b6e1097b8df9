// Reads one ride per line on standard input and writes one result per line. A
// bad line is reported and skipped, and makes the exit status 1.

import { createInterface } from 'node:readline';
import { replayRide } from '../replay/replayRide';
import { parseRide } from '../replay/rideInput';

async function main(): Promise<void> {
  let number = 0;
  const lines = createInterface({ input: process.stdin, crlfDelay: Infinity });
  for await (const line of lines) {
    number++;
    if (!line.trim()) continue;
    try {
      console.log(JSON.stringify(await replayRide(parseRide(line))));
    } catch (error) {
      console.error(`Line ${number}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

void main();
