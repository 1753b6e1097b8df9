import { createFakePhone, PLATFORMS } from './testing/fakePhone';

const NOTICE = { stationId: 's', title: 'Next stop: A & B', body: '<b>Home' };

let phone, notifier;

function start(os) {
  phone = createFakePhone(os);
  ({ notifier } = phone.ports());
}

test('Android shows words as written, on channels with no sound', async () => {
  start('android');
  await notifier.showAlert(NOTICE);

  expect(phone.centre.showing.get('alert:s')).toMatchObject({
    title: 'Next stop: A &amp; B',
    body: '&lt;b&gt;Home',
    android: { channelId: 'alerts', actions: [{ title: 'Got it' }] },
  });
  const [alerts, card] = phone.centre.channels;
  expect(alerts).toMatchObject({ id: 'alerts', importance: 4 });
  expect(card.vibration).toBe(false);
  expect([alerts.sound, card.sound]).toEqual([undefined, undefined]);
});

test('iOS gives the alert the silent file, and the card no sound', async () => {
  start('ios');
  await notifier.showAlert(NOTICE);
  await notifier.showCard(NOTICE);

  const [category] = phone.centre.categories;
  // With `foreground`, Got it would ask the rider to unlock the phone.
  expect(category.actions).toEqual([{ id: 'got-it', title: 'Got it' }]);
  expect(phone.centre.showing.get('alert:s')).toMatchObject({
    body: '<b>Home',
    ios: {
      categoryId: category.id,
      interruptionLevel: 'timeSensitive',
      sound: 'silence.wav',
    },
  });
  const { ios } = phone.centre.showing.get('card');
  expect(ios.interruptionLevel).toBe('passive');
  expect(ios.sound).toBeUndefined();
});

test('a backup replaces the last, lasts ten minutes, and may be overdue', async () => {
  start('ios');
  await notifier.scheduleBackup(NOTICE, Date.now() + 900_000);
  await notifier.scheduleBackup(NOTICE, Date.now() - 60_000);

  await phone.wait(10);
  expect(phone.centre.showing.size).toBe(2);
  await phone.wait(530);
  expect(phone.centre.scheduled.size).toBeGreaterThan(0);
  await phone.wait(60);
  expect(phone.centre.scheduled.size).toBe(0);

  await notifier.cancelBackup();
  expect(phone.centre.showing.size).toBe(0);
});

test.each(PLATFORMS)(
  'on %s a swipe is Got it, and opening the app or clearing the card is not',
  async os => {
    start(os);
    const gotIt = jest.fn();
    notifier.onGotIt(gotIt);
    await notifier.showAlert(NOTICE);
    await notifier.showCard(NOTICE);

    await phone.touch('card', 'swipe');
    await phone.touch('alert:s', 'open');
    expect(gotIt).not.toHaveBeenCalled();
    await phone.touch('alert:s', 'swipe');
    expect(gotIt.mock.calls).toEqual([['s']]);
  }
);
