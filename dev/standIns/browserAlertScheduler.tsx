import { type ReactElement, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

import type { AlertScheduler, AlertTap, ScheduledAlert } from '@/services/alertScheduler';
import { SECOND_MS } from '@/time/durations';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/IconButton';
import { PALETTES } from '@/ui/palette';
import { RADII } from '@/ui/theme';

import { devOptions } from '../devOptions';
import { offsetClock } from './offsetClock';

const BANNER_DURATION_MS = 10 * SECOND_MS;

export const browserAlertStore = proxy<{
  pendingAlerts: ScheduledAlert[];
  bannerAlert: ScheduledAlert | null;
}>({ pendingAlerts: [], bannerAlert: null });

const tapListeners = new Set<(tap: AlertTap) => void>();

function deliverDueAlerts(): void {
  const nowMs = offsetClock.getTimeMs();
  const { pendingAlerts } = browserAlertStore;
  const latestDueAlert = pendingAlerts.findLast(({ fireAtMs }) => fireAtMs <= nowMs);
  if (!latestDueAlert) return;
  browserAlertStore.bannerAlert = latestDueAlert;
  browserAlertStore.pendingAlerts = pendingAlerts.filter(({ fireAtMs }) => fireAtMs > nowMs);
}

function removePendingAlert(id: string): void {
  browserAlertStore.pendingAlerts = browserAlertStore.pendingAlerts.filter(
    (alert) => alert.id !== id,
  );
}

function dismissBanner(): void {
  browserAlertStore.bannerAlert = null;
}

/** Holds alerts in memory, and shows each as a banner when the preview's clock reaches it. */
export function createBrowserAlertScheduler(): AlertScheduler {
  setInterval(deliverDueAlerts, SECOND_MS);
  return {
    async scheduleAlert(alert) {
      removePendingAlert(alert.id);
      browserAlertStore.pendingAlerts.push(alert);
      browserAlertStore.pendingAlerts.sort((first, second) => first.fireAtMs - second.fireAtMs);
      deliverDueAlerts();
    },
    cancelAlert: async (id) => removePendingAlert(id),
    async cancelAllAlerts() {
      browserAlertStore.pendingAlerts = [];
    },
    async getPendingAlertIds() {
      deliverDueAlerts();
      return browserAlertStore.pendingAlerts.map(({ id }) => id);
    },
    getPermission: async () => devOptions.notifications,
    requestPermission: async () => devOptions.notifications,
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    openExactAlarmSettings: null,
  };
}

/** Draws the notification that a phone's system would show. */
export function BrowserAlertBanner(): ReactElement | null {
  const { bannerAlert } = useSnapshot(browserAlertStore);
  const alertId = bannerAlert?.id;
  useEffect(() => {
    const timer = setTimeout(dismissBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [alertId]);

  if (!bannerAlert) return null;
  const { title, body, targetId, eventTimeMs } = bannerAlert;
  function handlePress(): void {
    dismissBanner();
    tapListeners.forEach((listener) => listener({ targetId, eventTimeMs }));
  }
  return (
    <View role="alert" style={styles.banner}>
      <Pressable role="button" onPress={handlePress} style={styles.text}>
        <AppText variant="secondary" isBold>
          {title}
        </AppText>
        <AppText variant="secondary">{body}</AppText>
      </Pressable>
      <IconButton icon="close" label="Dismiss notification" onPress={dismissBanner} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    maxWidth: 420,
    marginHorizontal: 'auto',
    flexDirection: 'row',
    padding: 14,
    borderRadius: RADII.floating,
    backgroundColor: PALETTES.light.floating,
    boxShadow: '0 6px 24px #00000055',
  },
  text: { flex: 1, gap: 2 },
});
