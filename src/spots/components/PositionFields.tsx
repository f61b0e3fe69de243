import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TextField } from '@/ui/TextField';
import type { Axis } from '@/units/coordinates';

import { getDraftErrors, type SpotDraft } from '../spotDraft';

interface PositionFieldsProps {
  draft: SpotDraft;
  /** Shows every error. Otherwise a field shows its error once the user has typed and left it. */
  isSubmitted: boolean;
  onChangeText(axis: Axis, text: string): void;
}

const FIELDS: { axis: Axis; label: string; placeholder: string }[] = [
  { axis: 'lat', label: 'Latitude', placeholder: 'e.g. 38 17.62' },
  { axis: 'lon', label: 'Longitude', placeholder: 'e.g. 144 37.10' },
];

/** Fits "144° 37.100′ E" at the default text size. A narrower sheet stacks the fields. */
const MIN_FIELD_WIDTH = 160;

export function PositionFields({
  draft,
  isSubmitted,
  onChangeText,
}: PositionFieldsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [focusedAxis, setFocusedAxis] = useState<Axis | null>(null);
  const errors = getDraftErrors(draft);

  function isErrorShown(axis: Axis): boolean {
    return isSubmitted || (axis !== focusedAxis && draft[axis].text !== '');
  }

  return (
    <View style={styles.fields}>
      {FIELDS.map(({ axis, label, placeholder }) => (
        <TextField
          key={axis}
          label={label}
          placeholder={placeholder}
          value={draft[axis].text}
          error={isErrorShown(axis) ? errors[axis] : undefined}
          // A numeric keypad has no space and no S. Android falls back to its full keyboard.
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          maxLength={80}
          selectTextOnFocus
          onChangeText={(text) => onChangeText(axis, text)}
          onFocus={() => setFocusedAxis(axis)}
          onBlur={() => setFocusedAxis(null)}
          style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  field: { flexGrow: 1, flexShrink: 1 },
});
