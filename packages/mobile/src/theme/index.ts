// Every colour and size in the app comes from here.

export * from './layout';
export * from './metrics';
export * from './palettes';
