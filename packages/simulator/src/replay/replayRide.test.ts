// The replay, as a function and as the command.

import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { nyc } from '../acceptance/testing/rig';
import { Outing } from '../playback/outing';
import { replayRide } from './replayRide';

const { truth, ...ride } = new Outing(nyc)
  .startAt('Montrose Av', 900)
  .lieStill(120)
  .walkIn('Montrose Av')
  .wait(120)
  .ride(['Montrose Av', 'Halsey St'], { line: 'L' })
  .walkOut()
  .lieStill(600)
  .record({ saved: ['Bedford Av', 'Halsey St'] });

function runCommand(input) {
  const command = ['--import', 'tsx', join(__dirname, '../cli/replay.ts')];
  return spawnSync(process.execPath, command, { input, encoding: 'utf8' });
}

test('starts idle, alerts in time and stops locating', async () => {
  const { id, alerts, locating } = await replayRide(ride);
  expect(id).toBe(ride.id);
  expect(alerts).toEqual([{ t: expect.any(Number), saved: 1 }]);
  expect(alerts[0].t).toBeGreaterThanOrEqual(truth.expect[0].earliest);
  expect(alerts[0].t).toBeLessThan(truth.expect[0].arrive);
  expect(locating[0][0]).toBeGreaterThan(120);
  expect(locating.at(-1)[1]).toBeLessThan(truth.still.at(-1)[0] + 120);
});

test('looks at nothing ahead, and closes a span that the outing cuts short', async () => {
  const { alerts } = await replayRide(ride);
  const entries = Math.floor(alerts[0].t / 5) + 1;
  const cut = await replayRide({
    ...ride,
    shake: ride.shake.slice(0, entries),
    fixes: ride.fixes.filter(([t]) => t <= alerts[0].t),
  });
  expect(cut.alerts).toEqual(alerts);
  expect(cut.locating.at(-1)[1]).toBe(entries * 5);
});

test.each([
  ['no crossing is reported in time', { wakeDelaySec: 9999 }],
  ['there are no fixes', { fixes: [] }],
  ['nothing is saved', { saved: [] }],
])('the alarm sleeps on when %s', async (_, change) => {
  expect(await replayRide({ ...ride, ...change })).toEqual({
    id: ride.id,
    alerts: [],
    locating: [],
  });
});

test('the command takes a byte-order mark, CRLF and blank lines', async () => {
  const line = JSON.stringify(ride);
  const result = `${JSON.stringify(await replayRide(ride))}\n`;
  expect(runCommand(`\uFEFF${line}\r\n\r\n  \r\n${line}`)).toMatchObject({
    status: 0,
    stdout: result + result,
    stderr: '',
  });
});

test('the command names each bad line and its cause, and fails', () => {
  const lines = [
    { ...ride, network: 'paris' },
    { ...ride, shake: undefined },
    { ...ride, fixes: [[0, 400, 0, 5]] },
    { ...ride, saved: [{ ...ride.saved[0], stopId: 'ZZZ' }] },
    { ...ride, saved: Array(6).fill(ride.saved[0]) },
    ride,
  ].map(each => JSON.stringify(each));
  const { status, stdout, stderr } = runCommand(
    ['{"id":', '', ...lines].join('\n')
  );
  expect(status).toBe(1);
  expect(JSON.parse(stdout).id).toBe(ride.id);
  expect(stderr.trimEnd().split('\n')).toEqual([
    expect.stringMatching(/^Line 1: Invalid JSON/),
    expect.stringMatching(/^Line 3: network: "paris" is not one of nyc, /),
    'Line 4: shake: missing',
    expect.stringMatching(/^Line 5: fixes\.0\.1: .*90/),
    'Line 6: saved: nyc has no stop "ZZZ" in feed "nyc"',
    'Line 7: saved: At most 5 stations can be saved',
  ]);
});
