// The words of alerts and of the ride card, the same in the app and on the lock
// screen.

import type { RideCard, SavedStation } from '../model';
import type { NetworkMap } from '../network/networkMap';
import type { AlertNotice, Notice } from '../ports';
import { spokenName } from '../speech/spokenName';
import type { DueAlert } from '../tracker/types';

/** Stands where a station's id would, so a test never uses up a real alert. */
export const TEST_ALERT_ID = 'test-alert';

export interface Wording {
  notice: AlertNotice;
  transfer: boolean;
  speech: string;
}

type Phrase = string | false | null;

const line = (...phrases: Phrase[]): string =>
  phrases.filter(Boolean).join(' · ');

const sentences = (...phrases: Phrase[]): string =>
  `${phrases.filter(Boolean).join('. ')}.`;

const nameOf = (stationId: string, map: NetworkMap): string =>
  map.stations.get(stationId)?.name ?? stationId;

const stopsToGo = (stops: number): string =>
  `${stops} ${stops === 1 ? 'stop' : 'stops'} to go`;

export function describeAlert(
  due: DueAlert,
  { label, role }: Pick<SavedStation, 'label' | 'role'>,
  map: NetworkMap
): Wording {
  const name = nameOf(due.stationId, map);
  const transfer = role === 'transfer';
  const change = transfer && 'Transfer';
  const stopsLeft = due.stopsAway > 1 && stopsToGo(due.stopsAway);
  const where =
    due.trainAtStationId === due.stationId
      ? 'Arriving now'
      : `Now at ${nameOf(due.trainAtStationId, map)}`;
  return {
    notice: {
      stationId: due.stationId,
      title: line(`Next stop: ${name}`, change),
      body: line(where, stopsLeft, label, due.estimated && 'estimated'),
    },
    transfer,
    speech: sentences(`Next stop: ${spokenName(name)}`, change, stopsLeft),
  };
}

export function describeTest(name = 'Your station'): Wording {
  return {
    notice: {
      stationId: TEST_ALERT_ID,
      title: `Next stop: ${name}`,
      body: 'Test alert. A real one feels the same.',
    },
    transfer: false,
    speech: sentences('Test alert', `Next stop: ${spokenName(name)}`),
  };
}

export function describeCard(card: RideCard, map: NetworkMap): Notice {
  const { next } = card;
  const minutes = next && Math.max(1, Math.round(next.secondsAway / 60));
  return {
    title: next
      ? `${nameOf(next.stationId, map)} in ${minutes} min`
      : 'Watching for your stops',
    body: line(
      `At ${nameOf(card.stationId, map)}`,
      next !== null && next.stopsAway > 0 && stopsToGo(next.stopsAway),
      card.estimated && 'estimated'
    ),
  };
}

export const sameNotice = (a: Notice | null, b: Notice | null): boolean =>
  a?.title === b?.title && a?.body === b?.body;
