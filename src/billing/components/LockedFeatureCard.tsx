import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconDisc } from '@/ui/IconDisc';
import { GUTTER } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { openPaywall } from '../openPaywall';
import { type PaidFeature, REQUIRED_TIERS, TIER_NAMES } from '../tierRules';

interface LockedFeatureCardProps {
  feature: PaidFeature;
  title: string;
  description: string;
  /** An illustration of the feature. It must not reveal paid data or resemble a prediction. */
  children?: ReactNode;
}

export function LockedFeatureCard({
  feature,
  title,
  description,
  children,
}: LockedFeatureCardProps): ReactElement {
  const unlockText = `Unlock with ${TIER_NAMES[REQUIRED_TIERS[feature]]}`;
  return (
    <Touchable
      aria-label={`${title}. ${description} ${unlockText}`}
      onPress={() => openPaywall(feature)}
    >
      <Card>
        {children}
        <View style={styles.row}>
          <IconDisc icon="lock-closed" />
          <View style={styles.text}>
            <AppText isBold>{title}</AppText>
            <AppText variant="secondary" color="secondaryText">
              {description}
            </AppText>
            <AppText variant="secondary" color="accent" isBold>
              {unlockText}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: GUTTER },
  text: { flex: 1, gap: 3 },
});
