// What riders call stations and lines where the timetable has another word or
// none. Only the search reads these. Model-written.

export interface LocalNames {
  /** By station id: nicknames, former names and the landmark at the door. */
  stations: Record<string, string[]>;
  /** By badge. */
  lines?: Record<string, string>;
  /** The ids of the stations along a street, which tells namesakes apart. */
  streets?: Record<string, string[]>;
}

const nyc = (stops: string): string[] =>
  stops.split(' ').map(stop => `nyc:${stop}`);

export const LOCAL_NAMES: Record<string, LocalNames | undefined> = {
  nyc: {
    stations: {
      'nyc:128': ['MSG', 'Madison Square Garden'],
      'nyc:A28': ['MSG', 'Madison Square Garden'],
      'nyc:235': ['Atlantic Terminal'],
      'nyc:631': ['GCT'],
      'nyc:635': ['USQ'],
      'nyc:702': ['Citi Field'],
      'nyc:E01': ['Oculus'],
      'nyc:M11': ['Myrtle-Broadway'],
      'nyc:R27': ['Staten Island Ferry'],
      'nyc:S31': ['Staten Island Ferry'],
      'path:26734': ['Oculus'],
      'path:781722': ['JSQ'],
      'path:781728': ['Pavonia'],
    },
    streets: {
      Broadway: nyc('114 116 118 119 120 121 122 123 126 R18 R19'),
      'Central Park West (CPW)': nyc('A17 A18 A19 A20 A22'),
      'Lenox Av': nyc('224 225 226 227 302'),
      'Lexington Av': nyc('621 622 623 624 625 626 627'),
      'Park Av': nyc('632 633 634'),
      'St Nicholas Av': nyc('111 A11 A12 A14 A15'),
      '2 Av': nyc('Q03 Q04 Q05'),
      '6 Av': [...nyc('B10 D18'), 'path:781736', 'path:781738', 'path:26724'],
      '7 Av': nyc('128 129 130 131 132 R15'),
      '8 Av': nyc('A25 A28 A30'),
    },
  },
  chicago: {
    stations: {
      'chicago:40190': ['Comiskey'],
      'chicago:40890': ['ORD', "O'Hare Airport"],
      'chicago:40930': ['MDW', 'Midway Airport'],
      'chicago:41140': ['Martin Luther King'],
      'chicago:41420': ['Wrigley Field'],
    },
  },
  boston: {
    stations: {
      'boston:place-aport': ['Logan Airport'],
      'boston:place-chmnl': ['Mass General Hospital'],
      'boston:place-dwnxg': ['DTX'],
      'boston:place-lake': ['BC'],
      'boston:place-north': ['TD Garden'],
      'boston:place-nuniv': ['NEU'],
    },
  },
  bart: { stations: { 'bart:DBRK': ['UC Berkeley'] } },
  la: {
    stations: {
      'la:80121S': ['Convention Center'],
      'la:80122S': ['DTLA'],
      'la:80201S': ['NoHo'],
      'la:80702S': ['LA International Airport'],
    },
    lines: {
      A: 'Blue Gold',
      B: 'Red',
      C: 'Green',
      D: 'Purple',
      E: 'Expo Gold',
    },
  },
  philadelphia: {
    stations: {
      'septa:152': ['Pattison', 'Sports Complex'],
      'septa:1277': ['Temple University'],
    },
    lines: { B1: 'BSL', B2: 'BSL', B3: 'BSL', L: 'El MFL', M: 'NHSL' },
  },
};
