// One station in the picker: its name, and whatever tells it from others.

import type { NetworkMap, Station } from '@stop-alarm/engine';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { REFUSALS } from '../config/wording';
import { phrase, readStation } from '../helpers/stationText';
import { useSurfaces } from '../hooks/useSurfaces';
import { LAYOUT, OPACITY } from '../theme';
import AppText from './AppText';
import LineBadges from './LineBadges';
import Tappable from './Tappable';

interface Props {
  station: Station;
  map: NetworkMap;
  alreadySaved: boolean;
  /** No more stations can be saved. */
  full: boolean;
  onPick(stationId: string): void;
}

function StationRow({
  station,
  map,
  alreadySaved,
  full,
  onPick,
}: Props): ReactElement {
  const { ruled } = useSurfaces();
  const mark = alreadySaved && REFUSALS.duplicate;
  return (
    <Tappable
      aria-label={phrase(readStation(station, map), mark)}
      disabled={alreadySaved || full}
      onPress={() => onPick(station.id)}
      style={[ruled, LAYOUT.tightStack, full && !mark && styles.unavailable]}
    >
      <View style={LAYOUT.spread}>
        <AppText variant="strong" tone={mark ? 'muted' : 'ink'}>
          {station.name}
        </AppText>
        {mark && (
          <AppText variant="detailStrong" tone="good">
            {mark}
          </AppText>
        )}
      </View>
      <LineBadges station={station} map={map} />
    </Tappable>
  );
}

export default memo(StationRow);

const styles = StyleSheet.create({
  unavailable: { opacity: OPACITY.disabled },
});
