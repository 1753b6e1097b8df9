// What the tracker and the fences need to know of the rider's choices.

import type { NetworkMap } from '../network/networkMap';
import type { Choices } from '../saved/choices';
import type { Goals } from '../tracker/types';
import { same } from './store';

/**
 * Null when the alarm is off. Returns `before` itself when nothing in it has
 * changed, so editing a label disturbs neither the ride nor the fences.
 */
export function goalsFor(
  { settings, saved }: Choices,
  map: NetworkMap | null,
  before?: Goals | null
): Goals | null {
  if (!map || !settings.alarmEnabled) return null;
  const { leadStops } = settings;
  // A station that the pack has dropped stays saved, but no train reaches it.
  const served = saved
    .filter(({ stationId }) => map.stations.has(stationId))
    .map(({ stationId, role }) => ({ stationId, role }));
  const unchanged =
    before?.map === map &&
    before.leadStops === leadStops &&
    same(before.saved, served);
  return unchanged ? before : { map, saved: served, leadStops };
}
