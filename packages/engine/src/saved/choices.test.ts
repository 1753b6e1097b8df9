import {
  labelLength,
  NO_CHOICES,
  withFields,
  withNetwork,
  withoutStation,
  withSettings,
  withStation,
} from './choices';

const FAMILY = '👨‍👩‍👧‍👦';
const add = (choices, stationId, label = null) =>
  withStation(choices, stationId, { label, role: 'destination' }, 0);
const saving = ids =>
  [...ids].reduce(
    (choices, id) => add(choices, id),
    withNetwork(NO_CHOICES, 'nyc')
  );

test.each([
  ['Home', 4],
  ['  Home  ', 4],
  [FAMILY, 1],
  ['🇺🇸👍🏽', 2],
  ['Cafe\u0301', 4],
])('%j counts as %d', (text, length) => {
  expect(labelLength(text)).toBe(length);
});

test.each([
  [' Home\n', 'Home'],
  ['Mum\r\nand Dad', 'Mum and Dad'],
  [' \u00a0 ', null],
  ['', null],
  ['<b>&amp;', '<b>&amp;'],
  [FAMILY.repeat(20), FAMILY.repeat(20)],
])('the label %j is saved as %j', (typed, label) => {
  expect(add(NO_CHOICES, 'a', typed).saved[0].label).toBe(label);
});

test('a label of 21 characters is refused, when adding and when editing', () => {
  const label = 'x'.repeat(21);
  const one = saving('a');
  expect(add(one, 'b', label)).toBe('labelTooLong');
  expect(withFields(one, one.saved[0].id, { label, role: 'transfer' })).toBe(
    'labelTooLong'
  );
});

test('a duplicate and a sixth station are refused', () => {
  expect(add(saving('abcde'), 'a')).toBe('duplicate');
  expect(add(saving('abcde'), 'f')).toBe('full');
});

test('a station that is gone can be removed again, but not edited', () => {
  const one = saving('a');
  expect(withoutStation(one, 'gone')).toBe(one);
  expect(withFields(one, 'gone', one.saved[0])).toBe('failed');
});

test('the alarm cannot be switched on with nothing saved', () => {
  expect(withSettings(NO_CHOICES, { alarmEnabled: true })).toBe('failed');
});

test('choosing the same network again keeps the stations', () => {
  expect(withNetwork(saving('ab'), 'nyc').saved).toHaveLength(2);
});
