import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useResolvedColorScheme } from '@/settings/useResolvedColorScheme';
import { ActionButton } from '@/ui/ActionButton';
import { AppText } from '@/ui/AppText';
import { EmptyState } from '@/ui/EmptyState';
import { PALETTES } from '@/ui/palette';
import { ColorSchemeContext, GUTTER } from '@/ui/theme';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const colorScheme = useResolvedColorScheme();
  return (
    <ColorSchemeContext value={colorScheme}>
      <ScrollView
        style={{ backgroundColor: PALETTES[colorScheme].sheet }}
        contentContainerStyle={styles.content}
      >
        <EmptyState
          icon="warning"
          color="warning"
          title="Bayturn hit a problem"
          message="Your spots, tracks and settings are still saved. Until Bayturn is back, use the official tide tables."
        >
          <ActionButton label="Try again" onPress={() => void retry()} />
        </EmptyState>
        <AppText selectable variant="caption" color="secondaryText" style={styles.details}>
          {error.message}
        </AppText>
      </ScrollView>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
  details: { textAlign: 'center' },
});
