import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsAllowed } from '@/billing/entitlementStore';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { SplitLine } from '@/ui/SplitLine';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { formatCount } from '@/units/count';
import { ForecastStatus } from '@/weather/components/ForecastStatus';

import type { WindowOrder } from '../plannerItems';

interface WindowListHeadingProps {
  windowCount: number;
  order: WindowOrder;
  onChangeOrder(order: WindowOrder): void;
}

export function WindowListHeading({
  windowCount,
  order,
  onChangeOrder,
}: WindowListHeadingProps): ReactElement | null {
  const hasWeather = useIsAllowed('weather');
  if (windowCount === 0) return null;
  const orderText = order === 'time' ? 'By time' : 'Longest first';
  return (
    <View style={styles.heading}>
      <SplitLine>
        <AppText role="heading" variant="headline">
          {formatCount(windowCount, 'window')}
        </AppText>
        <Touchable
          aria-label={`Change the order. ${orderText}`}
          onPress={() => onChangeOrder(order === 'time' ? 'length' : 'time')}
          style={styles.order}
        >
          <Icon name="swap-vertical" size={16} color="accent" />
          <AppText variant="secondary" color="accent" isBold>
            {orderText}
          </AppText>
        </Touchable>
      </SplitLine>
      {hasWeather && <ForecastStatus />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 12, paddingHorizontal: 4 },
  order: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
