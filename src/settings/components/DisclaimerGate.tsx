import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/ui/ActionButton';
import { AppText } from '@/ui/AppText';
import { BrandMark } from '@/ui/BrandMark';
import { StorageFaultNotice } from '@/ui/StorageFaultNotice';
import { GUTTER, MAX_CONTENT_WIDTH, usePalette } from '@/ui/theme';

import { DISCLAIMER_VERSION, updateSettings, useSettings } from '../settingsStore';
import { DisclaimerText } from './DisclaimerText';

/** Shows the disclaimer in place of `children` until the user accepts it. */
export function DisclaimerGate({ children }: { children: ReactNode }): ReactNode {
  const { acceptedDisclaimerVersion } = useSettings();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  if (acceptedDisclaimerVersion >= DISCLAIMER_VERSION) return children;
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: palette.sheet, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>
        <View style={styles.header}>
          <BrandMark size={72} />
          <AppText role="heading" variant="figure" style={styles.centered}>
            Welcome to Bayturn
          </AppText>
          <AppText variant="secondary" color="secondaryText" style={styles.centered}>
            Slack water for Port Phillip and Western Port, with or without reception.
          </AppText>
        </View>
        <DisclaimerText />
      </ScrollView>
      <View style={styles.column}>
        <StorageFaultNotice />
        <ActionButton
          label="I understand"
          onPress={() => updateSettings({ acceptedDisclaimerVersion: DISCLAIMER_VERSION })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    gap: 12,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: GUTTER,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingBottom: 0 },
  header: { alignItems: 'center', gap: 8, paddingHorizontal: GUTTER },
  centered: { textAlign: 'center' },
});
