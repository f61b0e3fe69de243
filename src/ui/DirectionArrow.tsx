import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { ColorRole } from './palette';

interface DirectionArrowProps {
  /** The direction that the arrow points towards, clockwise from north. */
  directionDeg: number;
  color: ColorRole;
  size?: number;
}

export function DirectionArrow({
  directionDeg,
  color,
  size = 16,
}: DirectionArrowProps): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${directionDeg}deg` }] }}>
      <Icon name="arrow-up" size={size} color={color} />
    </View>
  );
}
