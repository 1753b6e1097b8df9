import { distanceM, mapNetwork } from '@stop-alarm/engine';
import { shelf } from '@stop-alarm/timetables';
import { parseKnownRide } from '../scoring/truth';
import { findJourney } from './journey';
import { drawRide } from './mix';
import { Outing } from './outing';
import { callsOf, findStop } from './routes';

const boston = mapNetwork(shelf.load('boston'));
const nyc = mapNetwork(shelf.load('nyc'));
const RED = ['Harvard', 'Park Street'];
const idOf = name => findStop(boston, name).station.id;
const stopsOf = ride => ride.truth.legs[0].stops;

const commute = (sensing = {}, options = {}) =>
  new Outing(boston, sensing)
    .walkIn('Harvard')
    .wait(60)
    .ride(RED, options)
    .walkOut()
    .lieStill(200)
    .record({ saved: ['Park Street'] });

/** The stops at which the phone had a fix while the rider was aboard. */
function fixedStops(ride) {
  const stops = stopsOf(ride);
  const aboard = ride.fixes
    .filter(([t]) => t > stops[0].arrive && t < stops.at(-1).arrive)
    .map(([, lat, lon]) => ({ lat, lon }));
  return stops
    .filter(stop => aboard.some(fix => distanceM(fix, stop) < 150))
    .map(stop => stop.name);
}

describe('an outing', () => {
  it('repeats exactly from a seed, and differs with another', () => {
    expect(commute({ seed: 4 })).toEqual(commute({ seed: 4 }));
    expect(commute({ seed: 5 }).shake).not.toEqual(commute({ seed: 4 }).shake);
  });

  it('calls at every stop, close to the timetable', () => {
    const stops = stopsOf(commute());
    expect(stops.map(stop => stop.name)).toEqual([
      'Harvard',
      'Central',
      'Kendall/MIT',
      'Charles/MGH',
      'Park Street',
    ]);
    const took = stops[4].arrive - stops[0].arrive;
    expect(Math.abs(took / stops[4].scheduled - 1)).toBeLessThan(0.1);
  });

  it('runs late by its pace and by a hold', () => {
    const arrival = options => stopsOf(commute({}, options))[4].arrive;
    expect(arrival({ holds: { Central: 300 } })).toBe(arrival({}) + 300);
    expect(arrival({ pace: 1.5 })).toBeGreaterThan(arrival({}) + 200);
  });

  it('expects an alert from one stop before the lead until arrival', () => {
    const ride = commute();
    const stops = stopsOf(ride);
    expect(ride.truth.expect).toMatchObject([
      { saved: 0, earliest: stops[2].arrive, arrive: stops[4].arrive },
    ]);
  });

  it('excuses an alert for the stop just past where the rider got off', () => {
    const { truth } = new Outing(boston)
      .ride(RED)
      .record({ saved: ['Harvard', 'Downtown Crossing'] });
    expect(truth.expect).toEqual([]);
    expect(truth.allow).toMatchObject([{ saved: 1 }]);
  });

  it('shakes as a phone does when walking, riding and lying still', () => {
    const range = outing => {
      const { shake } = outing.record({ saved: [] });
      return [Math.min(...shake), Math.max(...shake)];
    };
    const start = () => new Outing(boston).startAt('Harvard');
    expect(range(start().lieStill(600))[1]).toBeLessThan(0.03);
    expect(range(start().wait(600))[0]).toBeGreaterThan(0.035);
    expect(range(start().walk('Central'))[0]).toBeGreaterThan(1);
    expect(range(new Outing(boston).ride(RED))[1]).toBeLessThan(1.05);
  });

  it('gives no fix underground without a signal, but GPS on the bridge', () => {
    expect(fixedStops(commute({ signal: 'none' }))).toEqual(['Charles/MGH']);
  });

  it('gives fixes at exactly the stops asked for', () => {
    const ride = commute({}, { fixesAt: ['Central'] });
    expect(fixedStops(ride)).toEqual(['Central']);
  });

  it('reports a wrong fix where it is told to', () => {
    const { fixes } = new Outing(boston, { signal: 'none' })
      .ride(['Harvard', 'Central'])
      .wrongFix({ lat: 42, lon: -71 }, 65)
      .record({ saved: [] });
    expect(fixes).toEqual([[expect.any(Number), 42, -71, 65]]);
  });

  it('stays on one train until the rider gets off', () => {
    const legs = between =>
      between(new Outing(boston).ride(['Harvard', 'Central']))
        .ride(['Central', 'Park Street'])
        .record({ saved: [] }).truth.legs;
    expect(legs(outing => outing.hold(120))).toHaveLength(1);
    expect(legs(outing => outing.wait(120))).toHaveLength(2);
  });

  it('takes the express unless a local stop is named', () => {
    const count = stops =>
      stopsOf(new Outing(nyc).ride(stops, { line: 'A' }).record({ saved: [] }))
        .length;
    expect(count(['59 St-Columbus Circle', '125 St'])).toBe(2);
    expect(count(['59 St-Columbus Circle', '72 St', '125 St'])).toBe(9);
  });

  it('says what is wrong with a script', () => {
    const outing = () => new Outing(boston);
    expect(() => outing().walkIn('Narnia')).toThrow('no station "Narnia"');
    expect(() => new Outing(nyc).walkIn('23 St')).toThrow('Use an id');
    expect(() => outing().ride(['Harvard', 'Airport'])).toThrow('No train');
    expect(() => outing().walkIn('Davis').ride(RED)).toThrow('not at Harvard');
    expect(() => outing().ride(RED, { holds: { Davis: 60 } })).toThrow(
      'does not call at Davis'
    );
  });
});

describe('a journey', () => {
  const changes = (from, to) =>
    findJourney(boston, idOf(from), idOf(to))?.map(
      leg => callsOf(leg).at(-1).station.name
    );

  it('changes trains only where it must', () => {
    expect(changes('Harvard', 'Ashmont')).toEqual(['Ashmont']);
    expect(changes('Harvard', 'Copley')).toEqual(['Park Street', 'Copley']);
    expect(changes('Harvard', 'Airport')).toHaveLength(3);
  });

  it('does not exist from a station to itself', () => {
    expect(changes('Harvard', 'Harvard')).toBeUndefined();
  });
});

it.each(shelf.networks)('draws rides a ride file can hold in $id', ({ id }) => {
  const map = mapNetwork(shelf.load(id));
  for (let seed = 1; seed <= 25; seed++) {
    const ride = drawRide(map, seed);
    expect(parseKnownRide(JSON.stringify(ride))).toEqual(ride);
  }
});
