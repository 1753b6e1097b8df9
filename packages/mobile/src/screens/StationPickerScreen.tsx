// Finds a station to save, among all of the network's.

import { MAX_SAVED, searchStations } from '@stop-alarm/engine';
import type { Station } from '@stop-alarm/engine';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ListRenderItem } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../components/EmptyState';
import Note from '../components/Note';
import PageHeader from '../components/PageHeader';
import SearchField from '../components/SearchField';
import StationRow from '../components/StationRow';
import { REFUSALS } from '../config/wording';
import { useAlarmState, useNetworkMap } from '../context/AlarmContext';
import { webOnly } from '../helpers/webOnly';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { ScreenProps } from '../navigation/types';
import { LAYOUT, SPACE } from '../theme';

const NO_MATCH = 'No station matches';

/** Screenfuls kept drawn. Each keystroke redraws them, so fewer than the usual 21. */
const WINDOW_SIZE = 5;

const keyOf = (station: Station): string => station.id;

export default function StationPickerScreen({
  navigation,
}: ScreenProps<'StationPicker'>): ReactElement {
  const map = useNetworkMap();
  const saved = useAlarmState(state => state.saved);
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlatList<Station>>(null);
  const [query, setQuery] = useState('');
  // The field shows each letter at once, and the list follows when it can.
  const searched = useDeferredValue(query);
  const found = useMemo(() => searchStations(map, searched), [map, searched]);
  const full = saved.length >= MAX_SAVED;
  useAnnouncement(found.length === 0 ? NO_MATCH : null);

  function handleQuery(text: string): void {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const handlePick = useCallback(
    (stationId: string) => navigation.navigate('StationDetail', { stationId }),
    [navigation]
  );

  const renderRow = useCallback<ListRenderItem<Station>>(
    ({ item }) => (
      <StationRow
        station={item}
        map={map}
        alreadySaved={saved.some(({ stationId }) => stationId === item.id)}
        full={full}
        onPick={handlePick}
      />
    ),
    [map, saved, full, handlePick]
  );

  return (
    <View style={LAYOUT.fill}>
      <PageHeader title="Choose a station" />
      <View style={[LAYOUT.stack, styles.search]}>
        <SearchField query={query} onChange={handleQuery} autoFocus={!full} />
        {full && <Note kind="info" text={REFUSALS.full} />}
      </View>
      <FlatList
        ref={list}
        data={found}
        keyExtractor={keyOf}
        renderItem={renderRow}
        windowSize={WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.rows,
          { paddingBottom: SPACE.xxl + bottom },
        ]}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={NO_MATCH}
            advice={`Try fewer words. Only ${map.pack.network.name} is searched; you can change network in Settings.`}
          />
        }
        {...webOnly({ tabIndex: 0, keyboardDismissMode: 'none' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACE.lg, paddingBottom: SPACE.xs },
  rows: { paddingHorizontal: SPACE.lg },
});
