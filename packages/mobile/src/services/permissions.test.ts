import { createFakePhone, PLATFORMS } from './testing/fakePhone';

const NAMES = {
  ios: {
    foreground: ['LOCATION_WHEN_IN_USE'],
    background: 'LOCATION_ALWAYS',
    motion: 'MOTION',
  },
  android: {
    foreground: ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'],
    background: 'ACCESS_BACKGROUND_LOCATION',
    motion: 'ACTIVITY_RECOGNITION',
  },
};

let phone, system, permissions;

function start(os, statuses = {}) {
  phone = createFakePhone(os);
  system = phone.permissions;
  system.statuses = statuses;
  ({ permissions } = phone.ports());
}

describe.each(PLATFORMS)('a fresh install on %s', os => {
  const { foreground, background, motion } = NAMES[os];
  const all = [...foreground, background, motion];

  beforeEach(() => {
    start(os, Object.fromEntries(all.map(name => [name, 'denied'])));
    phone.centre.status = -1;
  });

  test('has no obstacle left after the three steps', async () => {
    const steps = ['location', 'notifications', 'motion'];
    expect(await permissions.check()).toEqual(steps);
    for (const step of steps) await permissions.request(step);
    expect(system.prompts).toEqual(all);
    expect(await permissions.check()).toEqual([]);
  });

  test('is not asked for background location after refusing location', async () => {
    system.refusing = foreground;
    await permissions.request('location');
    expect(system.prompts).toEqual(foreground);
    expect(await permissions.check()).toContain('location');
  });

  test('reports approximate location allowed only while in use', async () => {
    system.refusing = ['ACCESS_FINE_LOCATION', background];
    system.precise = false;
    await permissions.request('location');
    expect((await permissions.check()).slice(0, 2)).toEqual([
      'preciseLocation',
      'backgroundLocation',
    ]);
  });
});

test('a permission that an older Android lacks is no obstacle', async () => {
  start('android', { ACCESS_BACKGROUND_LOCATION: 'unavailable' });
  expect(await permissions.check()).toEqual([]);
});

test('location barred on iOS is an obstacle, named by its cause', async () => {
  start('ios', { LOCATION_WHEN_IN_USE: 'unavailable' });
  expect(await permissions.check()).toEqual(['location']);
  phone.watcher.obstacles = ['locationOff'];
  expect(await permissions.check()).toEqual(['locationOff']);
});

test('a blocked channel or lock screen counts as no notifications', async () => {
  start('android');
  phone.centre.blockedChannels = ['alerts'];
  expect(await permissions.check()).toEqual(['notifications']);
  start('ios');
  phone.centre.lockScreen = 0;
  expect(await permissions.check()).toEqual(['notifications']);
});

test('each Android obstacle opens the page that mends it', async () => {
  start('android');
  for (const obstacle of ['locationOff', 'notifications', 'hibernation'])
    await permissions.openSettings(obstacle);
  expect(system.openedPages).toEqual([
    'android.settings.LOCATION_SOURCE_SETTINGS',
    'notifications',
    'application',
  ]);
});

test('iOS prompts for what Settings does not list yet', async () => {
  start('ios', { MOTION: 'denied' });
  system.refusing = ['MOTION'];
  await permissions.openSettings('motion');
  expect([system.prompts, system.openedPages]).toEqual([['MOTION'], []]);
  await permissions.openSettings('motion');
  expect(system.openedPages).toEqual(['application']);
});
