import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import type { Position } from '@/prediction/geometry';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { Divider } from '@/ui/Divider';
import { RADII, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { formatPosition } from '@/units/coordinates';

export type PointBadge = ComponentProps<typeof Badge>;

interface PointRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-disabled'> {
  name: string;
  position: Position | null;
  badges: PointBadge[];
  leading: ReactNode;
  /** A control beside the pressable area. */
  trailing?: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  onPress?(): void;
}

/** One row of a virtualised list of spots or GPX points. Together the rows draw one card. */
export function PointRow({
  name,
  position,
  badges,
  leading,
  trailing,
  isFirst,
  isLast,
  ...pressableProps
}: PointRowProps): ReactElement {
  const backgroundColor = usePalette().card;
  return (
    <View style={[{ backgroundColor }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider inset={48} />}
      <View style={[styles.row, { paddingRight: trailing ? 4 : 12 }]}>
        <Touchable
          aria-label={[name, ...badges.map(({ label }) => label)].join(', ')}
          {...pressableProps}
          style={styles.content}
        >
          <View style={styles.leading}>{leading}</View>
          <View style={styles.text}>
            <AppText isBold>{name}</AppText>
            {position && (
              <AppText variant="caption" color="secondaryText">
                {formatPosition(position)}
              </AppText>
            )}
            {badges.length > 0 && (
              <View style={styles.badges}>
                {badges.map((badge) => (
                  <Badge key={badge.label} {...badge} />
                ))}
              </View>
            )}
          </View>
        </Touchable>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingVertical: 10,
  },
  leading: { width: 26, alignItems: 'center' },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
});
