// Where the rider really is, in words and along the journey's stops.

import { callsOf } from '@stop-alarm/simulator';
import type { Moment } from '@stop-alarm/simulator';
import type { ReactElement } from 'react';
import type { PlayerState } from '../player';

function describe({ activity, stationId }: Moment, name: string): string {
  switch (activity) {
    case 'running':
      return `Running to ${name}`;
    case 'held':
      return `Held near ${name}`;
    case 'dwelling':
      return `Stopped at ${name}`;
    case 'walking':
      return stationId ? `Walking in ${name}` : 'Walking along the street';
    case 'still':
      return 'The phone lies still';
    default:
      return `Waiting at ${name}`;
  }
}

export default function TrainPosition({
  legs,
  moment,
  arrived,
}: NonNullable<PlayerState['ride']>): ReactElement {
  const stations = legs
    .flatMap((leg, index) => callsOf(leg).slice(index ? 1 : 0))
    .map(call => call.station);
  const last = stations.length - 1;
  const found = stations.findIndex(({ id }) => id === moment.stationId);
  const at = arrived ? last : Math.max(0, found);
  const between = ['running', 'held'].includes(moment.activity) && at > 0;
  const progress = between ? at - 0.5 : at;
  const along = (index: number): string => `${(100 * index) / last}%`;

  return (
    <>
      <div>
        <p className="capitals">Where you really are</p>
        <h2 className="one-line">{describe(moment, stations[at].name)}</h2>
      </div>
      <div className="track" aria-hidden>
        <span className="covered" style={{ width: along(progress) }} />
        {stations.map((_, index) => (
          <span
            key={index}
            className={index <= progress ? 'stop reached' : 'stop'}
            style={{ left: along(index) }}
          />
        ))}
        <span className="train" style={{ left: along(progress) }} />
      </div>
      <p className="ends">
        <span>{stations[0].name}</span>
        <span>{stations[last].name}</span>
      </p>
    </>
  );
}
