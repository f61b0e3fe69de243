import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { MIN_TOUCH_SIZE, RADII, TEXT_STYLES, useAppColorScheme, usePalette } from '@/ui/theme';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  return (
    <View style={[styles.field, { backgroundColor: palette.fill }]}>
      <Icon name="search" size={18} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        keyboardAppearance={colorScheme}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.6}
        value={query}
        onChangeText={onChange}
        style={[styles.input, { color: palette.text }]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondaryText"
          background={null}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: RADII.pill,
  },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
