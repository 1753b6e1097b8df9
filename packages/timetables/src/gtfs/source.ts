// Opens a feed, zipped or not, as a set of named tables to stream.

import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { BuildError, placeError } from '../buildError';

/** Per file, unpacked. Big US bus feeds run to hundreds of megabytes. */
const MAX_FILE_BYTES = 2e9;

interface Table {
  /** Its path within the feed. */
  name: string;
  bytes: number;
  chunks(): AsyncIterable<Buffer>;
}

export interface Source {
  path: string;
  /** By file name in lower case. */
  tables: Map<string, Table>;
  close(): void;
}

type Listing = Pick<Source, 'close'> & { files: Table[] };

async function listFolder(path: string): Promise<Listing> {
  const names = await readdir(path, { recursive: true });
  const files = await Promise.all(
    names.map(async name => ({
      name,
      bytes: (await stat(join(path, name))).size,
      chunks: () => createReadStream(join(path, name)),
    }))
  );
  return { files, close() {} };
}

/** yauzl leaves checksums to its caller, and a flipped digit is a wrong time. */
async function* unzip(
  zip: yauzl.ZipFile,
  entry: yauzl.Entry
): AsyncIterable<Buffer> {
  const stream = await promisify(zip.openReadStream.bind(zip))(entry);
  let checksum = 0;
  for await (const chunk of stream) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32)
    throw new Error('the zip is damaged (wrong checksum). Download it again.');
}

/** From a path, or from the bytes of a zip that was inside another. */
function listZip(input: string | Buffer): Promise<Listing> {
  return new Promise((resolve, reject) => {
    const list = (error: Error | null, zip: yauzl.ZipFile): void => {
      if (error)
        return reject(
          new Error(`it is not a whole zip file. ${error.message}`)
        );
      const files: Table[] = [];
      zip.on('error', reject);
      zip.on('entry', (entry: yauzl.Entry) =>
        files.push({
          name: entry.fileName,
          bytes: entry.uncompressedSize,
          chunks: () => unzip(zip, entry),
        })
      );
      zip.on('end', () => resolve({ files, close: () => zip.close() }));
    };
    if (typeof input === 'string')
      yauzl.open(input, { autoClose: false }, list);
    else yauzl.fromBuffer(input, list);
  });
}

function refuseHuge(path: string, files: Table[]): void {
  const huge = files.find(file => file.bytes > MAX_FILE_BYTES);
  if (huge)
    throw new BuildError(
      join(path, huge.name),
      `it is over the limit of ${MAX_FILE_BYTES / 1e9} GB for one file of a feed.`
    );
}

/** The tables beside stop_times.txt, which may sit in a folder of the feed. */
function findTables(path: string, files: Table[]): Source['tables'] {
  const fileName = (file: Table): string => basename(file.name).toLowerCase();
  const anchors = files.filter(file => fileName(file) === 'stop_times.txt');
  if (anchors.length === 0)
    throw new BuildError(path, 'stop_times.txt is missing.');
  if (anchors.length > 1)
    throw new BuildError(
      path,
      `it holds several feeds (${anchors.map(file => file.name).join(', ')}). Keep one.`
    );
  const folder = dirname(anchors[0].name);
  const tables = files.filter(file => dirname(file.name) === folder);
  return new Map(tables.map(file => [fileName(file), file]));
}

/** innerZip names the feed within a download that holds several, zipped or not. */
export async function openSource(
  path: string,
  innerZip?: string
): Promise<Source> {
  let outer: Listing | undefined;
  try {
    const list = (await stat(path)).isDirectory() ? listFolder : listZip;
    outer = await list(path);
    let { files } = outer;
    refuseHuge(path, files);
    const inner = files.find(file => basename(file.name) === innerZip);
    const unpacked = files.filter(
      file => `${basename(dirname(file.name))}.zip` === innerZip
    );
    if (inner && unpacked.length > 0)
      throw new Error(
        `it has ${dirname(unpacked[0].name)} and ${inner.name}. Keep one.`
      );
    if (unpacked.length > 0) files = unpacked;
    if (inner) {
      path = join(path, inner.name);
      ({ files } = await listZip(await buffer(inner.chunks())));
      refuseHuge(path, files);
    }
    return { path, tables: findTables(path, files), close: outer.close };
  } catch (error) {
    outer?.close();
    throw placeError(path, error);
  }
}
