import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { ColorRole } from './palette';
import { MIN_TOUCH_SIZE, RADII, usePalette } from './theme';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress(): void;
  color?: ColorRole;
  /** Null draws the icon alone. */
  background?: ColorRole | null;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background = 'card',
  isDisabled,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: palette[background] }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
