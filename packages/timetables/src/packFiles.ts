// Each pack is required inside a function, so only the one in use is parsed.

export const packFiles: Record<string, () => unknown> = {
  nyc: () => require('../packs/nyc.json'),
  chicago: () => require('../packs/chicago.json'),
  boston: () => require('../packs/boston.json'),
  bart: () => require('../packs/bart.json'),
  la: () => require('../packs/la.json'),
  philadelphia: () => require('../packs/philadelphia.json'),
};
