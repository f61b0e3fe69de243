import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import type { ColorRole } from './palette';
import { GUTTER } from './theme';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorRole;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  color,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} color={color} size={64} />
      <AppText role="heading" variant="headline" style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText variant="secondary" color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 10,
    paddingTop: 14,
    paddingBottom: 28,
    paddingHorizontal: GUTTER,
  },
  text: { textAlign: 'center', maxWidth: 340 },
  actions: { width: '100%', maxWidth: 340, gap: 8, marginTop: 8 },
});
