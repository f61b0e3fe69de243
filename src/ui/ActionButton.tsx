import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ColorRole } from './palette';
import { GUTTER, RADII, usePalette } from './theme';
import { Touchable } from './Touchable';

type ButtonKind = 'primary' | 'secondary' | 'destructive' | 'plain';

interface ActionButtonProps {
  label: string;
  onPress(): void;
  kind?: ButtonKind;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const COLORS: Record<ButtonKind, { background?: ColorRole; foreground: ColorRole }> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'fill', foreground: 'text' },
  destructive: { background: 'fill', foreground: 'danger' },
  plain: { foreground: 'accent' },
};

export function ActionButton({
  label,
  onPress,
  kind = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = COLORS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: palette[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={palette[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <AppText isBold color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
