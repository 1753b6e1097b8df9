import { createFakePhone } from './testing/fakePhone';

let audio, voice;

beforeEach(() => {
  const phone = createFakePhone('android');
  ({ voice } = phone.ports());
  ({ audio } = phone);
});

test('it speaks plain text in an installed, offline, American voice', async () => {
  await voice.speak('<speak>Home');
  expect(audio.voice).toBe('offline');
  expect(audio.spoken).toEqual([' speak Home']);
});

test('it stays silent rather than use a voice on a server', async () => {
  audio.voices = audio.voices.slice(0, 3);
  await expect(voice.speak('Home')).rejects.toThrow('No offline English');
  expect(audio.spoken).toEqual([]);
});

test('a stop while the speech engine starts cancels the words', async () => {
  let start;
  audio.started = new Promise(resolve => (start = resolve));
  const speaking = voice.speak('Home');
  await voice.stop();
  start();
  await speaking;
  expect(audio.spoken).toEqual([]);
});
