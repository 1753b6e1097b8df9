import { BASELINES } from './baselines';
import { judgeRide } from './judge';
import { createScorecard } from './scorecard';
import { parseKnownRide } from './truth';

/** Four stops a kilometre and 100 s apart. The last is saved. */
const stops = [0, 1, 2, 3].map(n => ({
  name: `Stop ${n}`,
  lat: n / 111.32,
  lon: 0,
  arrive: 200 + 100 * n,
  saved: n === 3 ? 0 : null,
  scheduled: 100 * n,
}));

const truth = {
  kind: 'plain',
  signal: 'good',
  trains: 'modelled',
  expect: [{ saved: 0, entered: 100, earliest: 300, arrive: 500 }],
  allow: [{ saved: 1, start: 300, end: 560 }],
  still: [[600, 1000]],
  legs: [{ line: 'A', entered: 100, stops }],
};

const ride = {
  id: 'one',
  network: 'nyc',
  leadStops: 1,
  saved: [],
  fixes: [],
  shake: [],
  wakeDelaySec: 0,
  truth,
};

const judge = (times, saved = 0, locating = []) =>
  judgeRide(truth, { alerts: times.map(t => ({ t, saved })), locating });

describe('judging', () => {
  it.each([
    [[99], ['missed', 'false']],
    [[299], ['early']],
    [[300], ['onTime']],
    [[485], ['onTime']],
    [[486], ['late']],
    [[621], ['missed', 'false']],
    [[], ['missed']],
    [
      [400, 250],
      ['early', 'false'],
    ],
  ])('calls alerts at %j %j', (times, verdicts) => {
    expect(judge(times).verdicts).toEqual(verdicts);
  });

  it('excuses one alert just past where the rider got off', () => {
    expect(judge([520], 1).verdicts).toEqual(['missed']);
    expect(judge([520, 530], 1).verdicts).toEqual(['missed', 'false']);
  });

  it('counts location read after two minutes of lying still', () => {
    expect(judge([], 0, [[100, 750]])).toMatchObject({
      stillReadSec: 30,
      locatingSec: 650,
    });
  });
});

it('scores dark rides apart, and shares over the alerts due', () => {
  const card = createScorecard();
  card.add({ ...ride, truth: { ...truth, signal: 'dark' } }, judge([]));
  card.add(ride, judge([400, 410], 0, [[0, 540]]));
  card.add(ride, judge([250]));
  card.add(ride, judge([490]));
  const rows = card.rows();
  expect(Object.keys(rows).slice(0, 2)).toEqual(['some signal', 'dark']);
  expect(rows.dark).toMatchObject({ rides: 1, overslept: 100 });
  expect(rows['network nyc']).toEqual({
    rides: 3,
    onTime: 33.3,
    early: 33.3,
    overslept: 33.3,
    falsePer100: 33.3,
    stillReadSec: 0,
    locatingMin: 3,
  });
});

it.each([
  ['800 m radius', [0, 1, 2], []],
  ['800 m radius', [0, 3], [505]],
  ['timetable rule', [0], []],
  ['timetable rule', [0, 1], [405]],
])('the %s baseline, with fixes at stops %j, alerts at %j', (name, at, due) => {
  const fixes = at.map(n => [stops[n].arrive + 5, stops[n].lat, 0, 20]);
  const { alerts } = BASELINES[name]({ ...ride, fixes });
  expect(alerts.map(alert => alert.t)).toEqual(due);
});

it('names what is wrong with the truth of a ride', () => {
  const parse = truth => () =>
    parseKnownRide(JSON.stringify({ ...ride, truth }));
  expect(parse(undefined)).toThrow('truth: missing');
  expect(parse({ ...truth, still: [['soon', 1]] })).toThrow('truth.still.0.0');
});
