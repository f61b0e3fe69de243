import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PaidTier } from '@/services/billing';
import { ActionButton } from '@/ui/ActionButton';
import { AppText } from '@/ui/AppText';
import { Callout } from '@/ui/Callout';
import { Sheet } from '@/ui/Sheet';
import { closeSheet } from '@/ui/sheetNavigation';

import { useTier } from '../entitlementStore';
import { includesTier, type PaidFeature, REQUIRED_TIERS, TIER_NAMES } from '../tierRules';
import { usePaywall } from '../usePaywall';
import { PaywallBanner } from './PaywallBanner';
import { SubscriptionStatus } from './SubscriptionStatus';
import { TierCard } from './TierCard';

const PAID_TIERS: PaidTier[] = ['currents', 'complete'];

const FEATURE_NAMES: Record<PaidFeature, string> = {
  anyDate: 'any date',
  dayCurve: 'the full-day curve',
  mapTime: 'the time slider',
  planner: 'the Planner',
  slackAlerts: 'slack alerts',
  weather: 'wind and waves',
  windAlerts: 'wind alerts',
};

function isPaidFeature(name: string | undefined): name is PaidFeature {
  return Object.keys(REQUIRED_TIERS).some((feature) => feature === name);
}

export function PaywallScreen(): ReactElement {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  const tier = useTier();
  const { products, pendingAction, outcome, reloadProducts, purchaseTier, restorePurchases } =
    usePaywall();
  const requiredTier = isPaidFeature(feature) ? REQUIRED_TIERS[feature] : null;
  const [chosenTier, setChosenTier] = useState<PaidTier | null>(null);
  const selectedTier = chosenTier ?? requiredTier ?? (tier === 'free' ? 'currents' : tier);

  function getPriceText(paidTier: PaidTier): string | undefined {
    if (!Array.isArray(products)) return undefined;
    return products.find((product) => product.tier === paidTier)?.priceText;
  }

  function getBadge(paidTier: PaidTier): string | undefined {
    if (includesTier(tier, paidTier))
      return paidTier === tier ? 'Your plan' : 'Included in your plan';
    if (isPaidFeature(feature) && paidTier === requiredTier)
      return `Unlocks ${FEATURE_NAMES[feature]}`;
    return undefined;
  }

  function renderMainAction(): ReactElement {
    if (includesTier(tier, selectedTier)) return <ActionButton label="Done" onPress={closeSheet} />;
    if (products === 'offline') {
      return (
        <Callout
          tone="warning"
          message="Prices need reception. Everything free keeps working offline."
          action={{ label: 'Try again', onPress: reloadProducts }}
        />
      );
    }
    const isLoading = products === 'loading';
    if (!isLoading && !getPriceText(selectedTier)) {
      return <Callout message="Subscriptions are not available in this version of Bayturn." />;
    }
    const isPurchasing = pendingAction === 'purchase';
    const readyLabel = isPurchasing
      ? 'Waiting for the store…'
      : `Subscribe to ${TIER_NAMES[selectedTier]}`;
    return (
      <ActionButton
        label={isLoading ? 'Loading prices…' : readyLabel}
        isBusy={isLoading || isPurchasing}
        isDisabled={pendingAction !== null}
        onPress={() => purchaseTier(selectedTier)}
      />
    );
  }

  return (
    <Sheet title="Plan further ahead" subtitle="Two yearly plans">
      <PaywallBanner />
      <SubscriptionStatus />
      <View role="radiogroup" aria-label="Plan" style={styles.tiers}>
        {PAID_TIERS.map((paidTier) => (
          <TierCard
            key={paidTier}
            tier={paidTier}
            priceText={getPriceText(paidTier)}
            badge={getBadge(paidTier)}
            isSelected={paidTier === selectedTier}
            onSelect={() => setChosenTier(paidTier)}
          />
        ))}
      </View>
      {outcome && <Callout {...outcome} />}
      <View style={styles.actions}>
        {renderMainAction()}
        <ActionButton
          kind="plain"
          label="Restore purchases"
          isBusy={pendingAction === 'restore'}
          isDisabled={pendingAction !== null}
          onPress={restorePurchases}
        />
      </View>
      <AppText variant="caption" color="secondaryText" style={styles.footnote}>
        Always free: the current now anywhere in both bays, the next slack at every site and spot,
        tracks, and GPX import and export.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiers: { gap: 12 },
  actions: { gap: 4 },
  footnote: { textAlign: 'center' },
});
