import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type {
  AlertScheduler,
  AlertTap,
  NotificationPermission,
  ScheduledAlert,
} from '@/services/alertScheduler';
import type { Clock } from '@/services/services';
import { SECOND_MS } from '@/time/durations';

const CHANNEL_ID = 'alerts';
/** iOS truncates a date trigger to the second and rejects it once past; Android drops it. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;
const EXACT_ALARM_MIN_API_LEVEL = 31;

const tapSchema: z.ZodType<AlertTap> = z.object({ targetId: z.string(), eventTimeMs: z.number() });

/** Creates the Android channel, or reads back the user's changes to it. Null on iOS. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Slack and wind alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const channel = await ensureChannel();
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 and later report "denied" before the first prompt, so `status` cannot tell.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<'granted' | 'denied'> {
  // Android 13 and later show the prompt only once a channel exists.
  await ensureChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return (await getPermission()) === 'granted' ? 'granted' : 'denied';
}

function addTapListener(listener: (tap: AlertTap) => void): () => void {
  let lastResponseKey: string | null = null;
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // A tap at launch can arrive both as the last response and as an event.
    const responseKey = `${notification.request.identifier} ${notification.date}`;
    if (responseKey === lastResponseKey) return;
    lastResponseKey = responseKey;
    const tap = tapSchema.safeParse(notification.request.content.data);
    if (tap.success) listener(tap.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** The app's own settings page also leads to "Alarms & reminders". */
function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
    Linking.openSettings(),
  );
}

/** Local notifications. Creating it also lets them show while the app is in the foreground. */
export function createNotificationAlertScheduler(clock: Clock): AlertScheduler {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function scheduleAlert(alert: ScheduledAlert): Promise<void> {
    const { id, targetId, eventTimeMs, fireAtMs, title, body } = alert;
    const isDue = fireAtMs - clock.getTimeMs() < MIN_TRIGGER_DELAY_MS;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        interruptionLevel: 'timeSensitive',
        data: { targetId, eventTimeMs },
      },
      trigger: isDue
        ? { channelId: CHANNEL_ID }
        : {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: fireAtMs,
            channelId: CHANNEL_ID,
          },
    });
  }

  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_MIN_API_LEVEL;
  return {
    scheduleAlert,
    cancelAlert: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAllAlerts: () => Notifications.cancelAllScheduledNotificationsAsync(),
    getPendingAlertIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    getPermission,
    requestPermission,
    addTapListener,
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
  };
}
