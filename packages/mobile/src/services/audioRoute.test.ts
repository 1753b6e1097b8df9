import { createFakePhone } from './testing/fakePhone';

const phone = createFakePhone('android');
const { audioRoute } = phone.ports();

const bluetooth = name => ({ kind: 'bluetooth', name });

test.each([
  ['Carl’s AirPods', 'bluetooth'],
  ['WH-1000XM5', 'bluetooth'],
  ['JBL Tune 510BT', 'bluetooth'],
  ['Echo Buds', 'bluetooth'],
  ['Audio-Technica ATH-M50xBT', 'bluetooth'],
  ['JBL Flip 6', 'speaker'],
  ['Echo Dot-4KT', 'speaker'],
  ['WONDERBOOM 3', 'speaker'],
  ['CAR MULTIMEDIA', 'speaker'],
  ['Uconnect', 'speaker'],
])('Bluetooth device %s counts as %s', async (name, output) => {
  phone.audio.playOn(bluetooth(name));
  expect(await audioRoute.current()).toBe(output);
});

test('wired headphones count, unless a speaker plays too', async () => {
  const wired = { kind: 'wired', name: '' };
  phone.audio.playOn(wired);
  expect(await audioRoute.current()).toBe('headphones');
  phone.audio.playOn(wired, { kind: 'open', name: '' });
  expect(await audioRoute.current()).toBe('speaker');
});

test('a route that cannot be read counts as the speaker', async () => {
  phone.audio.playOn(bluetooth('Pixel Buds'));
  jest.spyOn(phone.audio.route, 'getOutputs').mockRejectedValueOnce('failed');
  expect(await audioRoute.current()).toBe('speaker');
});
