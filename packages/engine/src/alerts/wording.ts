// The words of alerts and of the ride card, the same in the app and on the lock
// screen.

import type { Approach, RideCard, SavedStation } from '../model';
import type { NetworkMap } from '../network/networkMap';
import type { AlertNotice, Notice } from '../ports';
import { spokenName } from '../speech/spokenName';
import type { DueAlert } from '../tracker/types';

/** Stands where a station's id would, so a test never uses up a real alert. */
export const TEST_ALERT_ID = 'test-alert';

/** A backup is worded long before it is read, so it cannot place the train. */
export type Coming = Pick<DueAlert, 'stationId' | 'stopsAway' | 'estimated'> &
  Partial<Pick<DueAlert, 'trainAtStationId'>> & {
    /** The train has got to the station, and may have left it again. */
    reached?: boolean;
  };

export interface Wording {
  notice: AlertNotice;
  transfer: boolean;
  /** Put off until needed, because backups are worded on every tick. */
  speech(): string;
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

function whereTrainIs(
  { stationId, trainAtStationId, reached = false }: Coming,
  map: NetworkMap
): string {
  if (trainAtStationId === undefined) return 'Coming up';
  if (trainAtStationId === stationId) return 'Arriving now';
  return line(
    reached && 'Already passed',
    `Now at ${nameOf(trainAtStationId, map)}`
  );
}

export function describeAlert(
  coming: Coming,
  { label, role }: Pick<SavedStation, 'label' | 'role'>,
  map: NetworkMap
): Wording {
  const { stationId, stopsAway, estimated } = coming;
  const name = nameOf(stationId, map);
  const transfer = role === 'transfer';
  const change = transfer && 'Transfer';
  const stopsLeft = stopsAway > 1 && stopsToGo(stopsAway);
  return {
    notice: {
      stationId,
      title: line(`Next stop: ${name}`, change),
      body: line(
        whereTrainIs(coming, map),
        stopsLeft,
        label,
        estimated && 'estimated'
      ),
    },
    transfer,
    speech: () =>
      sentences(`Next stop: ${spokenName(name)}`, change, stopsLeft),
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
    speech: () => sentences('Test alert', `Next stop: ${spokenName(name)}`),
  };
}

/** Never zero: the train has not arrived until the card says so. */
export const minutesTo = ({ secondsAway }: Approach): number =>
  Math.max(1, Math.round(secondsAway / 60));

export function describeCard(card: RideCard, map: NetworkMap): Notice {
  const { next } = card;
  return {
    title: next
      ? `${nameOf(next.stationId, map)} in ${minutesTo(next)} min`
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
