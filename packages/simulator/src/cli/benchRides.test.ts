import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { mapNetwork } from '@stop-alarm/engine';
import { shelf } from '@stop-alarm/timetables';
import { Outing } from '../playback/outing';

const folder = mkdtempSync(join(tmpdir(), 'rides-'));
afterAll(() => rmSync(folder, { recursive: true }));

const ride = new Outing(mapNetwork(shelf.load('boston')))
  .walkIn('Harvard')
  .wait(60)
  .ride(['Harvard', 'Park Street'])
  .walkOut()
  .record({ saved: ['Park Street'] });
const line = JSON.stringify(ride);

function bench(name, content, ...flags) {
  if (content !== null) writeFileSync(join(folder, name), content);
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'benchRides.ts'), name, ...flags],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: folder } }
  );
}

it('scores a compressed file as Windows saves it, and lists its faults', () => {
  const truth = { ...ride.truth, expect: [] };
  const unwanted = JSON.stringify({ ...ride, id: 'unwanted', truth });
  const text = `\uFEFF${line}\r\n\r\n${unwanted}\r\n`;
  const { status, stdout } = bench('a.jsonl.gz', gzipSync(text), '--faults');
  expect(status).toBe(0);
  expect(stdout).toMatch(/^unwanted \(scripted, good\): false\n/);
  expect(stdout).toMatch(/some signal\D+2\D+100\D+0\D+0\D+50\D/);
  expect(stdout).toContain('Baseline: timetable rule');
});

it.each([
  ['absent.jsonl.gz', null, /^absent.jsonl.gz: .*no such file/],
  ['empty.jsonl', '', /^empty.jsonl holds no rides/],
  ['cut.gz', gzipSync(line).subarray(0, 99), /^cut.gz: unexpected end/],
  ['bad.jsonl', `${line}\n{"id":"b"}`, /^bad.jsonl, line 2: network: missing/],
])('names what is wrong with %s', (name, content, message) => {
  const { status, stdout, stderr } = bench(name, content);
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(message);
});
