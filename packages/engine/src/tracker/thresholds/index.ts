// Every number the tracker depends on, each with its reason. Chances are per
// step unless they say otherwise. Those given no other source were fitted to
// simulated rides, so run `npm run bench:rides` after changing any.

export * from './evidence';
export * from './model';
export * from './policy';
