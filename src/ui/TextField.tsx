import type { ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { AppText } from './AppText';
import { GUTTER, RADII, TEXT_STYLES, useAppColorScheme, usePalette } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({ label, error, style, ...inputProps }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const borderColor = error ? palette.danger : palette.separator;
  return (
    <View style={[styles.field, style]}>
      <AppText variant="secondary" color="secondaryText" isBold aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        placeholderTextColor={palette.secondaryText}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={[styles.input, { color: palette.text, backgroundColor: palette.card, borderColor }]}
      />
      {error && (
        <AppText role="alert" variant="secondary" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    ...TEXT_STYLES.body,
    minHeight: 50,
    paddingHorizontal: GUTTER,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
});
