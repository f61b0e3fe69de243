import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type ColorRole, getTintColor } from './palette';
import { RADII, usePalette } from './theme';

interface BadgeProps {
  label: string;
  color?: ColorRole;
  icon?: IconName;
}

export function Badge({ label, color = 'secondaryText', icon }: BadgeProps): ReactElement {
  const backgroundColor = getTintColor(usePalette(), color);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.4}
        color={color}
        isBold
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
