import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatForSpeech } from '@/slack/slackText';
import { AppText } from '@/ui/AppText';

interface TrackStatisticProps {
  label: string;
  value: string;
  /** Drawn before the value. */
  icon?: ReactNode;
}

export function TrackStatistic({ label, value, icon }: TrackStatisticProps): ReactElement {
  return (
    <View accessible aria-label={formatForSpeech(`${label}, ${value}`)} style={styles.statistic}>
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      <View style={styles.value}>
        {icon}
        <AppText variant="headline" maxFontSizeMultiplier={1.4}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, gap: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
