import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { applyOpacity, type ColorRole } from './palette';
import { usePalette } from './theme';

interface IconDiscProps {
  icon: IconName;
  color?: ColorRole;
  size?: number;
}

export function IconDisc({ icon, color = 'accent', size = 34 }: IconDiscProps): ReactElement {
  const backgroundColor = applyOpacity(usePalette()[color], 0.14);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Icon name={icon} color={color} size={size * 0.55} />
    </View>
  );
}
