import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { applyOpacity } from '@/ui/palette';
import { RADII, usePalette } from '@/ui/theme';

import { THUMBNAIL_EXTENT } from '../thumbnail';

const THUMBNAIL_SIZE = 60;
/** In thumbnail coordinates. */
const MARGIN = 20;
const VIEW_BOX_SIZE = THUMBNAIL_EXTENT + 2 * MARGIN;

export function TrackThumbnail({ coordinates }: { coordinates: number[] }): ReactElement {
  const palette = usePalette();
  const [startX, startY] = coordinates;
  return (
    <View
      aria-hidden
      style={{
        borderRadius: RADII.control,
        backgroundColor: applyOpacity(palette.shallowWater, 0.45),
      }}
    >
      <Svg
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
        viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        <Path
          d={`M${startX} ${startY}L${coordinates.join(' ')}`}
          fill="none"
          stroke={palette.track}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={startX}
          cy={startY}
          r={7}
          fill={palette.card}
          stroke={palette.track}
          strokeWidth={4}
        />
      </Svg>
    </View>
  );
}
