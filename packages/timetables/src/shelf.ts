// Lists the networks without parsing any pack, and loads one on request.

import type { Pack, PackShelf } from '@stop-alarm/engine';
import { packFiles } from './packFiles';

const networks = [
  { id: 'nyc', name: 'New York subway and PATH' },
  { id: 'chicago', name: "Chicago 'L'" },
  { id: 'boston', name: 'Boston subway' },
  { id: 'bart', name: 'San Francisco Bay Area rapid transit' },
  { id: 'la', name: 'Los Angeles Metro Rail' },
  { id: 'philadelphia', name: 'Philadelphia metro' },
];

export const shelf: PackShelf = {
  networks,
  load(networkId) {
    if (!networks.some(({ id }) => id === networkId))
      throw new Error(`There is no network "${networkId}".`);
    return packFiles[networkId]() as Pack;
  },
};
