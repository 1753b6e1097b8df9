// A station's label. It has no maxLength, which would count an emoji as several
// characters and cut pasted text without a word.

import { labelLength, MAX_LABEL_LENGTH } from '@stop-alarm/engine';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { REFUSALS } from '../config/wording';
import { usePalette } from '../context/PaletteContext';
import { webOnly } from '../helpers/webOnly';
import { RADIUS, SIZE, SPACE, TYPE } from '../theme';
import Note from './Note';
import Section from './Section';

interface Props {
  label: string;
  onChange(label: string): void;
}

export const isTooLong = (label: string): boolean =>
  labelLength(label) > MAX_LABEL_LENGTH;

export default function LabelField({ label, onChange }: Props): ReactElement {
  const palette = usePalette();
  const tooLong = isTooLong(label);
  return (
    <Section
      title="Label (optional)"
      aside={`${labelLength(label)} of ${MAX_LABEL_LENGTH}`}
    >
      <TextInput
        aria-label="Label (optional)"
        {...webOnly({ 'aria-invalid': tooLong })}
        placeholder="Such as Home"
        placeholderTextColor={palette.muted}
        value={label}
        onChangeText={onChange}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        style={[
          TYPE.input,
          styles.input,
          {
            color: palette.ink,
            backgroundColor: palette.card,
            outlineColor: tooLong ? palette.danger : palette.accent,
            borderColor: tooLong ? palette.danger : palette.outline,
          },
        ]}
      />
      {tooLong && <Note kind="error" text={REFUSALS.labelTooLong} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.border,
  },
});
