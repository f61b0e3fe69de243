import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNowMs } from '@/services/clockStore';
import { formatDateTime } from '@/time/formatTime';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { resetMapTime, useMapTime } from '../../mapTimeStore';
import { CARD_FONT_SCALE_LIMIT } from './cardLayout';

export function TimeHeader(): ReactElement {
  const { timeMs, isNow } = useMapTime();
  const timeText = formatDateTime(timeMs, useNowMs());
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${timeText}. Choose date and time`}
        onPress={() => router.push('/map-time')}
        style={styles.picker}
      >
        <AppText
          isBold
          numberOfLines={1}
          maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
          style={styles.time}
        >
          {timeText}
        </AppText>
        <Icon name="calendar-outline" size={18} color="accent" />
      </Touchable>
      {isNow ? (
        <AppText
          variant="secondary"
          color="secondaryText"
          maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
        >
          Now
        </AppText>
      ) : (
        <Touchable onPress={resetMapTime} style={styles.now}>
          <AppText color="accent" isBold maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}>
            Now
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  picker: {
    flexShrink: 1,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  time: { flexShrink: 1 },
  now: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
