import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNowMs } from '@/services/clockStore';
import { formatDateTime } from '@/time/formatTime';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { GUTTER, MIN_TOUCH_SIZE, RADII, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { resetMapTime, useMapTime } from '../mapTimeStore';

/** Stays visible above a half-height sheet, so that another time is never mistaken for now. */
export function OtherTimeBanner(): ReactElement | null {
  const { timeMs, isNow } = useMapTime();
  const nowMs = useNowMs();
  const palette = usePalette();
  if (isNow) return null;
  const timeText = formatDateTime(timeMs, nowMs);
  return (
    <Touchable
      aria-label={`Showing ${timeText}. Back to now`}
      onPress={resetMapTime}
      style={[styles.banner, { backgroundColor: palette.accent }]}
    >
      <AppText
        variant="secondary"
        color="onAccent"
        isBold
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        Not now · {timeText}
      </AppText>
      <Icon name="close" size={18} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    borderRadius: RADII.floating,
  },
  text: { flex: 1 },
});
