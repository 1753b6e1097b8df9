import { NO_CHOICES } from './choices';
import { decode, encode, KEYS } from './format';
// What the first release stored. Every later release must open it: never edit it.
import sample from './testing/format-1.json';

const texts = {
  stations: sample[KEYS.stations],
  settings: sample[KEYS.settings],
};
const home = {
  id: 'nyc:L16@mk2lq5c0',
  stationId: 'nyc:L16',
  label: 'Home 🏠',
  role: 'destination',
  createdAt: '2026-01-06T13:00:00.000Z',
};
const withRecords = (...stations) => ({
  ...texts,
  stations: JSON.stringify({ format: 1, networkId: 'nyc', stations }),
});

test("opens the first release's sample", () => {
  expect(decode(texts)).toEqual({
    settings: {
      networkId: 'nyc',
      alarmEnabled: true,
      leadStops: 2,
      voiceInEarbuds: false,
    },
    saved: [
      home,
      expect.objectContaining({
        stationId: 'nyc:635',
        label: null,
        role: 'transfer',
      }),
    ],
  });
});

test('reads back what it writes', () => {
  const choices = decode(texts);
  expect(decode(encode(choices))).toEqual(choices);
});

test('a fresh install has no choices', () => {
  expect(decode({ stations: null, settings: null })).toEqual(NO_CHOICES);
});

test('a bad record does not discard the others', () => {
  expect(decode(withRecords(null, 7, { id: 'x' }, home, home)).saved).toEqual([
    home,
  ]);
});

test('a bad field does not discard its station', () => {
  const { saved } = decode(withRecords({ ...home, label: 7, role: 'depot' }));
  expect(saved).toEqual([{ ...home, label: null }]);
});

test('no more than five stations are read', () => {
  const records = [...'abcdef'].map(id => ({ ...home, id, stationId: id }));
  expect(decode(withRecords(...records)).saved).toEqual(records.slice(0, 5));
});

test.each([null, '', '{"format":1,"netw', '[]'])(
  'settings of %j do not discard the stations',
  settings => {
    expect(decode({ ...texts, settings })).toEqual({
      settings: { ...NO_CHOICES.settings, networkId: 'nyc' },
      saved: decode(texts).saved,
    });
  }
);

test.each([
  { stations: '{"format":1,"netw' },
  { stations: 'null' },
  { stations: texts.stations.replace('"format":1', '"format":2') },
  { settings: texts.settings.replace('"format":1', '"format":2') },
])('damaged or newer data is unreadable, not empty (%#)', change => {
  expect(decode({ ...texts, ...change })).toBeNull();
});
