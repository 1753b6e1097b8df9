// The local phone must be no kinder than a real one, or scores flatter the alarm.

import { offset } from '../playback/geometry';
import { createLocalPhone } from './localPhone';

const CENTRE = { lat: 40.7, lon: -74 };
const away = metres => offset(CENTRE, metres, 0);
const fence = (id, radiusM = 200) => ({ id, ...CENTRE, radiusM });

async function fenced(fences, from = away(1000)) {
  const phone = createLocalPhone({ wakeDelaySec: 30 });
  const { watcher } = phone.ports;
  const reports = [];
  watcher.onEnter(id => reports.push(`enter ${id}`));
  watcher.onExit(id => reports.push(`exit ${id}`));
  await phone.moveTo(from);
  await watcher.start(fences);
  return { phone, watcher, reports };
}

test('crossings are judged by the centre of a fix, and reported late', async () => {
  const { phone, reports } = await fenced([fence('a')]);
  await phone.moveTo({ ...away(190), accuracyM: 3000 });
  await phone.advance(10);
  await phone.moveTo(away(210));
  await phone.advance(19);
  expect(reports).toEqual([]);
  await phone.advance(1);
  expect(reports).toEqual(['enter a']);
  await phone.advance(10);
  expect(reports).toEqual(['enter a', 'exit a']);
});

test('a fence registered from inside reports nothing', async () => {
  const { phone, reports } = await fenced([fence('a')], CENTRE);
  await phone.moveTo(CENTRE);
  await phone.advance(60);
  expect(reports).toEqual([]);
});

test('removing a fence drops its pending report, and keeping it does not', async () => {
  const { phone, watcher, reports } = await fenced([fence('a'), fence('b')]);
  await phone.moveTo(CENTRE);
  await watcher.start([fence('b')]);
  await watcher.start([fence('a'), fence('b')]);
  await phone.advance(60);
  expect(reports).toEqual(['enter b']);
});

test('fences are at least 100 m, and at most twenty', async () => {
  const { phone, watcher, reports } = await fenced([fence('a', 10)], CENTRE);
  await phone.moveTo(away(90));
  await phone.advance(60);
  expect(reports).toEqual([]);
  const many = Array.from({ length: 21 }, (_, n) => fence(`${n}`));
  await expect(watcher.start(many)).rejects.toThrow('At most 20');
});

test('a crossing starts ticks, which lapse unless renewed', async () => {
  const { phone } = await fenced([fence('a')]);
  const tick = jest.fn();
  phone.ports.clock.onTick(tick);
  await phone.moveTo(CENTRE);
  await phone.advance(600);
  expect(tick).toHaveBeenCalledTimes(12);
  expect(phone.observe().awake).toBe(false);
});

test('fixes reach the app only while it is awake and asking', async () => {
  const { phone, watcher } = await fenced([]);
  const onFix = jest.fn();
  watcher.startFixes(onFix);
  await phone.moveTo(away(1));
  watcher.stayAwake();
  await phone.moveTo(away(2));
  watcher.stopFixes();
  await phone.moveTo(away(3));
  expect(onFix.mock.calls).toEqual([[expect.objectContaining(away(2))]]);
  expect(phone.observe().locationReads).toBe(1);
});

test('motion is read only after a whole tick of listening', async () => {
  const phone = createLocalPhone();
  const { motion } = phone.ports;
  phone.setMotion(0.4);
  await phone.advance(60);
  motion.start();
  await phone.advance(4);
  expect(motion.read()).toBeNull();
  await phone.advance(1);
  expect(motion.read()).toBe(0.4);
  motion.stop();
  expect(motion.read()).toBeNull();
});
