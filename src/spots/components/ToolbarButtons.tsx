import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Icon, type IconName } from '@/ui/Icon';
import type { ColorRole } from '@/ui/palette';
import { RADII, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

export interface ToolbarButton {
  icon: IconName;
  label: string;
  color?: ColorRole;
  isDisabled?: boolean;
  onPress(): void;
}

/** A row of equal buttons, each with its icon above its label. */
export function ToolbarButtons({ buttons }: { buttons: ToolbarButton[] }): ReactElement {
  const backgroundColor = usePalette().card;
  return (
    <View style={styles.row}>
      {buttons.map(({ icon, label, color = 'accent', isDisabled, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.button, { backgroundColor }]}
        >
          <Icon name={icon} color={color} />
          <AppText variant="caption" color={color} isBold maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingVertical: 7,
    borderRadius: RADII.button,
  },
});
