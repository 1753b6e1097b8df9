import { describeAlert, describeCard } from './wording';

const map = {
  stations: new Map([
    ['a', { name: '72 St' }],
    ['b', { name: '59 St' }],
  ]),
};
const due = {
  stationId: 'b',
  trainAtStationId: 'a',
  stopsAway: 1,
  estimated: false,
};
const plain = { label: null, role: 'destination' };

test.each([
  [{}, 'Now at 72 St'],
  [
    { stopsAway: 2, estimated: true },
    'Now at 72 St · 2 stops to go · estimated',
  ],
  [{ stopsAway: 0, trainAtStationId: 'b' }, 'Arriving now'],
  [{ trainAtStationId: undefined }, 'Coming up'],
])('an alert with %j says %j', (change, body) => {
  expect(describeAlert({ ...due, ...change }, plain, map).notice).toEqual({
    stationId: 'b',
    title: 'Next stop: 59 St',
    body,
  });
});

test('a transfer is named in the title and spoken, and a label is only shown', () => {
  const { notice, speech } = describeAlert(
    { ...due, stopsAway: 2 },
    { label: 'Gym', role: 'transfer' },
    map
  );
  expect(notice.title).toBe('Next stop: 59 St · Transfer');
  expect(notice.body).toBe('Now at 72 St · 2 stops to go · Gym');
  expect(speech()).toMatch(
    /^Next stop: 59\w* Street\. Transfer\. 2 stops to go\.$/
  );
});

test.each([
  [
    { stopsAway: 3, secondsAway: 400 },
    true,
    '59 St in 7 min',
    'At 72 St · 3 stops to go · estimated',
  ],
  [
    { stopsAway: 1, secondsAway: 10 },
    false,
    '59 St in 1 min',
    'At 72 St · 1 stop to go',
  ],
  [null, false, 'Watching for your stops', 'At 72 St'],
])('the card for %j', (approach, estimated, title, body) => {
  const next = approach && { stationId: 'b', ...approach };
  expect(describeCard({ stationId: 'a', estimated, next }, map)).toEqual({
    title,
    body,
  });
});
