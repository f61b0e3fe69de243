import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { joinUnits } from './joinUnits';
import type { ColorRole } from './palette';
import { GUTTER } from './theme';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorRole;
  /** Replaces the chevron that a pressable row shows. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconDisc icon={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {subtitle && (
          <AppText variant="secondary" color="secondaryText">
            {joinUnits(subtitle)}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
});
