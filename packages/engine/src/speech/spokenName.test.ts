// How station names are put into words for the voice.

import { shelf } from '@stop-alarm/timetables';
import { spokenName } from './spokenName';

test.each([
  ['59 St', '59th Street'],
  ['St George', 'Saint George'],
  ["E 143 St-St Mary's St", "East 143rd Street, Saint Mary's Street"],
  ['69th St Transit Center', '69th Street Transit Center'],
  ['W 4 St-Wash Sq', 'West 4th Street, Washington Square'],
  ['Avenue N', 'Avenue N'],
  ['Avenue 26', 'Avenue 26'],
  ['Aqueduct-N Conduit Av', 'Aqueduct, North Conduit Avenue'],
  ['5 Av/53 St', '5th Avenue, 53rd Street'],
  ['111 St', '111th Street'],
  ['47-50 Sts-Rockefeller Ctr', '47th, 50th Streets, Rockefeller Center'],
  ['63 Dr-Rego Park', '63rd Drive, Rego Park'],
  ['Cathedral Pkwy (110 St)', 'Cathedral Parkway, 110th Street'],
  ['WTC Cortlandt', 'World Trade Center Cortlandt'],
  ['Kendall/MIT', 'Kendall, M.I.T.'],
  ['JFK/UMass', 'J.F.K., U Mass'],
  ['Hoboken PATH', 'Hoboken PATH'],
  ['Mt. Moriah', 'Mount Moriah'],
  ['Lancaster Av & 43th St', 'Lancaster Avenue and 43rd Street'],
  ['Expo / Crenshaw E-Line', 'Expo, Crenshaw E Line'],
  ["O'Hare", "O'Hare"],
])('%s is said as "%s"', (name, spoken) => {
  expect(spokenName(name)).toBe(spoken);
});

test.each(shelf.networks.map(({ id }) => id))(
  'no name in %s keeps a symbol, a bare number or a clipped word',
  networkId => {
    const unspeakable =
      /[^\w ,.']|\d\b|\b[B-DF-HJ-NP-TV-Z][b-df-hj-np-tv-xz]+\b|\bAv[es]?\b/;
    const spoken = shelf
      .load(networkId)
      .stations.map(({ name }) => spokenName(name));
    expect(spoken.filter(name => unspeakable.test(name))).toEqual([]);
  }
);
