// One choice among a few, as cards that turn blue when chosen.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useSurfaces } from '../hooks/useSurfaces';
import { LAYOUT, RADIUS, SIZE, SPACE } from '../theme';
import Caption from './Caption';
import type { CaptionProps } from './Caption';
import Section from './Section';
import Tappable from './Tappable';

export interface Choice<T> extends CaptionProps {
  value: T;
}

interface Props<T> {
  title: string;
  choices: Choice<T>[];
  chosen: T;
  onChoose(value: T): void;
}

export default function ChoiceGroup<T>({
  title,
  choices,
  chosen,
  onChoose,
}: Props<T>): ReactElement {
  const { accent, outline } = usePalette();
  const { card } = useSurfaces();
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.group}>
        {choices.map(({ value, ...caption }) => {
          const checked = value === chosen;
          const blue = checked && { borderColor: accent };
          return (
            <Tappable
              key={caption.title}
              role="radio"
              aria-checked={checked}
              onPress={() => onChoose(value)}
              style={[card, LAYOUT.row, styles.choice, blue]}
            >
              <Caption {...caption} />
              <View style={[styles.ring, { borderColor: outline }, blue]}>
                {checked && (
                  <View style={[styles.dot, { backgroundColor: accent }]} />
                )}
              </View>
            </Tappable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  choice: { paddingVertical: SPACE.md, minHeight: SIZE.control },
  ring: {
    width: SIZE.icon,
    height: SIZE.icon,
    borderRadius: RADIUS.full,
    borderWidth: SIZE.stroke,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: SIZE.dot, height: SIZE.dot, borderRadius: RADIUS.full },
});
