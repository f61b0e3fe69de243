import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationAlertScheduler } from '@/adapters/notificationAlertScheduler';
import type { ScheduledAlert } from '@/services/alertScheduler';

import appConfig from '../../app.json';

jest.mock('expo-linking', () => ({ sendIntent: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';
const NOW_MS = Date.parse('2027-01-09T04:35:00Z');
const TAP = { targetId: 'the-rip', eventTimeMs: NOW_MS + 3_600_000 };
const ALERT: ScheduledAlert = {
  ...TAP,
  id: 'alert-1',
  kind: 'slack',
  fireAtMs: NOW_MS + 1_800_000,
  title: 'The Rip · Slack at 4:35 pm',
  body: 'Window 4:25 – 4:45 pm.',
};

const createScheduler = () => createNotificationAlertScheduler({ getTimeMs: () => NOW_MS });
const createResponse = (data: object = TAP) => ({
  notification: { date: NOW_MS, request: { identifier: ALERT.id, content: { data } } },
});
const emitResponse = (response) =>
  library.addNotificationResponseReceivedListener.mock.lastCall[0](response);

beforeEach(() => {
  jest.resetAllMocks();
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
});

afterEach(() => jest.restoreAllMocks());

describe('scheduling', () => {
  test('an alert is a dated notification on the channel, under its own id', async () => {
    await createScheduler().scheduleAlert(ALERT);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'alert-1',
      content: expect.objectContaining({ title: ALERT.title, body: ALERT.body, data: TAP }),
      trigger: { type: 'date', date: ALERT.fireAtMs, channelId: 'alerts' },
    });
  });

  test.each([-5000, 0, 999])('an alert due in %i ms has no date trigger', async (delayMs) => {
    await createScheduler().scheduleAlert({ ...ALERT, fireAtMs: NOW_MS + delayMs });
    expect(library.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
      channelId: 'alerts',
    });
  });

  test("pending ids are the system's identifiers", async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'alert-1' }]);
    expect(await createScheduler().getPendingAlertIds()).toEqual(['alert-1']);
  });

  test('an alert is cancelled by its id', async () => {
    await createScheduler().cancelAlert('alert-1');
    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alert-1');
  });

  test('an alert shows with sound while the app is open', async () => {
    createScheduler();
    const { handleNotification } = library.setNotificationHandler.mock.lastCall[0];
    expect(await handleNotification(null)).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });
});

describe('permission', () => {
  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    // Android 13 and later, before the first prompt.
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
    library.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
    expect(await createScheduler().getPermission()).toBe(expected);
  });

  test('a refused prompt is a denial even if the system would ask again', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    expect(await createScheduler().requestPermission()).toBe('denied');
  });

  test('the channel exists before the prompt on Android only', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    let channelCount = null;
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelCount = library.setNotificationChannelAsync.mock.calls.length;
    });
    await createScheduler().requestPermission();
    expect(channelCount).toBe(isAndroid ? 1 : 0);
  });

  test('a blocked channel is a denial on Android only', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    library.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await createScheduler().getPermission()).toBe(isAndroid ? 'denied' : 'granted');
  });
});

describe('taps', () => {
  test('a tap while the app runs is reported', () => {
    const listener = jest.fn();
    createScheduler().addTapListener(listener);
    emitResponse(createResponse());
    expect(listener.mock.calls).toEqual([[TAP]]);
  });

  test('the tap that launched the app is reported once, though it also arrives as an event', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse());
    const listener = jest.fn();
    createScheduler().addTapListener(listener);
    emitResponse(createResponse());
    expect(listener.mock.calls).toEqual([[TAP]]);
  });

  test('the tap that launched the app is not replayed to a later listener', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse());
    const [firstListener, laterListener] = [jest.fn(), jest.fn()];
    createScheduler().addTapListener(firstListener)();
    createScheduler().addTapListener(laterListener);
    expect([firstListener.mock.calls, laterListener.mock.calls]).toEqual([[[TAP]], []]);
  });

  test('a notification without a target is ignored', () => {
    const listener = jest.fn();
    createScheduler().addTapListener(listener);
    emitResponse(createResponse({}));
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('exact alarms', () => {
  const mockVersion = (version: number) =>
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  test('are declared', () => {
    expect(appConfig.expo.android.permissions).toContain('android.permission.SCHEDULE_EXACT_ALARM');
  });

  test('have a setting from Android 12, and none on iOS', async () => {
    mockVersion(31);
    jest.mocked(Linking.sendIntent).mockResolvedValue();
    await createScheduler().openExactAlarmSettings?.();
    expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
      isAndroid ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']] : [],
    );
  });

  test('have no setting before Android 12', () => {
    mockVersion(30);
    expect(createScheduler().openExactAlarmSettings).toBeNull();
  });

  test("fall back to the app's settings when the system has no such screen", async () => {
    mockVersion(34);
    jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('Could not launch Intent'));
    await createScheduler().openExactAlarmSettings?.();
    expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });
});
