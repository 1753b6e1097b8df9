// Builds a pack for each network whose feeds are in a folder. Nothing is
// written until every one of them has been built.

import { mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Pack } from '@stop-alarm/engine';
import { buildPack } from './build/pack';
import { BuildError, placeError } from './buildError';
import type { Feed } from './gtfs/feed';
import { readFeed } from './gtfs/feed';
import type { NetworkFacts } from './networkFacts';

interface BuildJob {
  feedsDir: string;
  packsDir: string;
  networks: NetworkFacts[];
  report(message: string): void;
}

function findFeed(
  feedsDir: string,
  names: string[],
  feedId: string
): string | undefined {
  const found = names.filter(name =>
    [feedId, `${feedId}.zip`].includes(name.toLowerCase())
  );
  if (found.length > 1)
    throw new BuildError(feedsDir, `it has ${found.join(' and ')}. Keep one.`);
  return found[0] && join(feedsDir, found[0]);
}

async function buildNetwork(
  { feedsDir, report }: BuildJob,
  names: string[],
  network: NetworkFacts
): Promise<Pack> {
  const paths = network.feeds.map(({ id }) => {
    const path = findFeed(feedsDir, names, id);
    if (path) return path;
    throw new BuildError(
      feedsDir,
      `${network.name} also needs ${id}.zip or a folder named ${id}.`
    );
  });
  const feeds: Feed[] = [];
  for (const [index, facts] of network.feeds.entries()) {
    const say = (message: string): void => report(`${facts.id}: ${message}`);
    say(`reading ${paths[index]}`);
    feeds.push(await readFeed(paths[index], facts, say));
  }
  const pack = buildPack(network, feeds);
  const repaired = pack.segments.filter(segment => segment.estimated);
  report(
    `${network.name}: ${pack.stations.length} stations, ${pack.patterns.length} patterns, ${pack.segments.length} hops (${repaired.length} estimated)`
  );
  return pack;
}

/** One record to a line, so that a refresh makes a diff that can be read. */
function formatPack(pack: Pack): string {
  const parts = Object.entries(pack).map(([key, value]) => {
    const json = Array.isArray(value)
      ? `[\n${value.map(item => JSON.stringify(item)).join(',\n')}\n]`
      : JSON.stringify(value);
    return `"${key}":${json}`;
  });
  return `{\n${parts.join(',\n')}\n}\n`;
}

async function writePacks(packsDir: string, packs: Pack[]): Promise<void> {
  const fileOf = (pack: Pack): string =>
    join(packsDir, `${pack.network.id}.json`);
  await mkdir(packsDir, { recursive: true });
  // By way of a second file, so that a full disk cannot leave half a pack.
  for (const pack of packs)
    await writeFile(`${fileOf(pack)}.new`, formatPack(pack));
  for (const pack of packs) await rename(`${fileOf(pack)}.new`, fileOf(pack));
}

export async function buildPacks(job: BuildJob): Promise<Pack[]> {
  const { feedsDir, packsDir, networks } = job;
  const names = await readdir(feedsDir).catch(error => {
    throw placeError(feedsDir, error);
  });
  const present = networks.filter(network =>
    network.feeds.some(({ id }) => findFeed(feedsDir, names, id))
  );
  if (present.length === 0) {
    const ids = networks.flatMap(network => network.feeds.map(({ id }) => id));
    throw new BuildError(
      feedsDir,
      `it holds no feed. Name each zip or folder as one of: ${ids.join(', ')}.`
    );
  }

  const packs: Pack[] = [];
  for (const network of present)
    packs.push(await buildNetwork(job, names, network));
  await writePacks(packsDir, packs).catch(error => {
    throw placeError(packsDir, error);
  });
  return packs;
}
