import { mapNetwork, planFences } from '@stop-alarm/engine';
import { shelf } from '@stop-alarm/timetables';
import { createFakePhone, PLATFORMS } from './testing/fakePhone';

const map = mapNetwork(shelf.load('nyc'));
const MIDTOWN = { lat: 40.7549, lon: -73.984 };
const CONEY_ISLAND = { lat: 40.5755, lon: -73.9707 };

describe.each(PLATFORMS)('on %s', os => {
  let phone, watcher, crossings;

  beforeEach(() => {
    phone = createFakePhone(os);
    ({ watcher } = phone.ports());
    crossings = [];
  });

  async function listen() {
    watcher.onEnter(id => crossings.push(`enter ${id}`));
    await phone.settle();
    watcher.onExit(id => crossings.push(`exit ${id}`));
    await phone.settle();
  }

  test('crossings from before the listeners arrive in order', async () => {
    phone.watcher.report('a', false);
    phone.watcher.report('b', true);
    await listen();
    expect(crossings).toEqual(['exit a', 'enter b']);
  });

  test('sleeping does not end a wake that JavaScript has yet to hear of', async () => {
    phone.watcher.report('a', true);
    watcher.sleep();
    expect(phone.watcher.isAwake()).toBe(true);
    await listen();
    watcher.sleep();
    expect(phone.watcher.isAwake()).toBe(false);
  });

  test('a plan comes back as it was given, and is quiet where it was made', async () => {
    await listen();
    phone.watcher.moveTo(MIDTOWN);
    const plan = planFences(map, [], MIDTOWN, watcher.maxFences);
    await watcher.start(plan);
    expect(await watcher.registered()).toEqual(plan);
    expect(crossings).toEqual([]);
  });

  test('a ring that the phone has already left is reported', async () => {
    await listen();
    phone.watcher.moveTo(CONEY_ISLAND);
    await watcher.start(planFences(map, [], MIDTOWN, watcher.maxFences));
    expect(crossings).toEqual([expect.stringMatching(/^exit leave:/)]);
  });

  test('fixes are thinned, invalid ones dropped, and errors outlasted', async () => {
    const fixes = [];
    watcher.stayAwake();
    watcher.startFixes(fix => fixes.push(fix));
    phone.senses.fix(MIDTOWN, -1);
    await phone.wait(5);
    await phone.wait(10, () => MIDTOWN);

    expect(fixes).toHaveLength(3);
    expect(fixes[2]).toEqual({
      ...MIDTOWN,
      accuracyM: 20,
      takenAt: Date.now() - 1000,
    });
  });

  test('one stop ends location, however often it was started', () => {
    watcher.startFixes(() => {});
    watcher.startFixes(() => {});
    watcher.stopFixes();
    expect(phone.senses.locating).toBe(false);
  });
});
