// The browser preview's twin of packFiles.ts, because Vite has no require().

import nyc from '../packs/nyc.json';
import chicago from '../packs/chicago.json';
import boston from '../packs/boston.json';
import bart from '../packs/bart.json';
import la from '../packs/la.json';
import philadelphia from '../packs/philadelphia.json';

export const packFiles: Record<string, () => unknown> = {
  nyc: () => nyc,
  chicago: () => chicago,
  boston: () => boston,
  bart: () => bart,
  la: () => la,
  philadelphia: () => philadelphia,
};
