import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PaidTier } from '@/services/billing';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { TIER_NAMES } from '../tierRules';

interface TierCardProps {
  tier: PaidTier;
  priceText?: string;
  badge?: string;
  isSelected: boolean;
  onSelect(): void;
}

const BENEFITS: Record<PaidTier, [IconName, string][]> = {
  currents: [
    ['calendar-outline', 'Any date and time, and the week planner'],
    ['pulse-outline', 'The full-day curve with every slack window'],
    ['map-outline', 'Three days of currents on the map'],
    ['notifications-outline', 'Alerts before slack'],
  ],
  complete: [
    ['checkmark-done-outline', 'Everything in Currents'],
    ['flag-outline', '48 hours of wind, gusts and waves'],
    ['thunderstorm-outline', 'Storm risk (not a warning)'],
    ['notifications-outline', 'Alerts for wind against current'],
  ],
};

export function TierCard({
  tier,
  priceText,
  badge,
  isSelected,
  onSelect,
}: TierCardProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable role="radio" aria-checked={isSelected} testID={`tier-${tier}`} onPress={onSelect}>
      <Card
        isPadded
        style={[styles.card, { borderColor: isSelected ? palette.accent : palette.card }]}
      >
        <View style={styles.header}>
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            color={isSelected ? 'accent' : 'secondaryText'}
          />
          <AppText variant="title" style={styles.name}>
            {TIER_NAMES[tier]}
          </AppText>
          {priceText && (
            <AppText variant="headline">
              {priceText}
              <AppText variant="secondary" color="secondaryText">
                {' a year'}
              </AppText>
            </AppText>
          )}
        </View>
        {badge && (
          <View style={styles.row}>
            <Badge label={badge} color="accent" />
          </View>
        )}
        {BENEFITS[tier].map(([icon, text]) => (
          <View key={text} style={styles.row}>
            <Icon name={icon} size={20} color="accent" />
            <AppText variant="secondary" style={styles.benefit}>
              {text}
            </AppText>
          </View>
        ))}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, padding: 14 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: 10 },
  benefit: { flex: 1 },
});
