// The short forms that timetables print and riders type. The voice and the
// search both read names through this one table.

/** What kind of place it is. Riders add, drop and confuse these freely. */
export const PLACE_KINDS: Record<string, string[]> = {
  Avenue: ['av', 'ave'],
  Avenues: ['avs', 'aves'],
  Boulevard: ['blvd', 'bl'],
  Center: ['ctr', 'cntr'],
  Circle: ['cir'],
  Drive: ['dr'],
  Freeway: ['fwy'],
  Highway: ['hwy'],
  Junction: ['jct'],
  Lane: ['ln'],
  Park: ['pk'],
  Parkway: ['pkwy', 'pky'],
  Place: ['pl'],
  Plaza: ['plz'],
  Road: ['rd'],
  Square: ['sq'],
  Station: ['sta', 'stn'],
  Street: ['st', 'str'],
  Streets: ['sts'],
  Terrace: ['ter'],
  Turnpike: ['tpke'],
};

/** Meant only at the start of a name: "St George" and "E 180 St", not "Avenue N". */
export const OPENERS: Record<string, string[]> = {
  Doctor: ['dr'],
  East: ['e'],
  North: ['n'],
  Saint: ['st'],
  South: ['s'],
  West: ['w'],
};

export const OTHER_WORDS: Record<string, string[]> = {
  and: ['&'],
  Broadway: ['bway', 'bdwy'],
  Brooklyn: ['bklyn'],
  Court: ['ct'],
  Crossing: ['xing'],
  Fort: ['ft'],
  Government: ['gov', 'govt'],
  Heights: ['hts'],
  International: ['intl'],
  Junior: ['jr'],
  Mount: ['mt'],
  'New York': ['ny'],
  Point: ['pt'],
  University: ['univ'],
  'U Mass': ['umass'],
  Washington: ['wash'],
  'World Trade Center': ['wtc'],
};
