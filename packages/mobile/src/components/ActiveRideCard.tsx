// The ride in progress: minutes to the next saved station, over a strip from
// where the train is to there.

import { describeCard, minutesTo } from '@stop-alarm/engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAlarmState, useNetworkMap } from '../context/AlarmContext';
import { count } from '../helpers/format';
import { marksOf, phrase } from '../helpers/stationText';
import { useSurfaces } from '../hooks/useSurfaces';
import { LAYOUT } from '../theme';
import AppText from './AppText';
import RouteStrip from './RouteStrip';

export default function ActiveRideCard(): ReactElement | null {
  const map = useNetworkMap();
  const ride = useAlarmState(state => state.card);
  const saved = useAlarmState(state => state.saved);
  const alerted = useAlarmState(state => state.ride.alertedStationIds);
  const { card } = useSurfaces();
  if (!ride) return null;

  const { next } = ride;
  const { title, body } = describeCard(ride, map);
  const nameOf = (id: string): string => map.stations.get(id)?.name ?? '';
  const goal = saved.find(({ stationId }) => stationId === next?.stationId);
  const arrived = !next && alerted.includes(ride.stationId);
  const here = arrived ? 'Your stop' : 'Your train';

  return (
    <View
      accessible
      role="group"
      aria-label={phrase('This ride', title, body)}
      style={[card, LAYOUT.stack]}
    >
      {next && (
        <View style={LAYOUT.spread}>
          <AppText variant="display">{minutesTo(next)} min</AppText>
          <AppText variant="label" tone="muted">
            {next.stopsAway > 0
              ? `${count(next.stopsAway, 'stop')} to go`
              : 'Arriving now'}
          </AppText>
        </View>
      )}
      <RouteStrip
        from={{
          title: nameOf(ride.stationId),
          detail: ride.estimated ? `${here} · estimated` : here,
        }}
        to={
          next && {
            title: nameOf(next.stationId),
            detail: (goal && marksOf(goal)) ?? 'Next saved station',
          }
        }
      />
    </View>
  );
}
