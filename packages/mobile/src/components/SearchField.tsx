// The picker's filled search field, with a button that clears it.

import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS, SIZE, SPACE, TYPE } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';

interface Props {
  query: string;
  onChange(query: string): void;
  autoFocus: boolean;
}

export default function SearchField({
  query,
  onChange,
  autoFocus,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.fill }]}>
      <View style={styles.magnifier}>
        <Icon name="search" tone="muted" />
      </View>
      <TextInput
        role="searchbox"
        aria-label="Search stations"
        placeholder="Search"
        placeholderTextColor={palette.muted}
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          TYPE.input,
          styles.input,
          { color: palette.ink, outlineColor: palette.accent },
        ]}
      />
      {query !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close"
            tone="muted"
            label="Clear search"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center', borderRadius: RADIUS.search },
  // The input fills the field, so a tap anywhere on it starts typing.
  input: {
    paddingHorizontal: SIZE.target,
    paddingVertical: SPACE.md,
    minHeight: SIZE.control,
    borderRadius: RADIUS.search,
  },
  magnifier: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
