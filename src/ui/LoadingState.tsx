import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { usePalette } from './theme';

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <View aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={usePalette().accent} />
      <AppText variant="secondary" color="secondaryText" aria-live="polite">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 12, paddingVertical: 48 },
});
