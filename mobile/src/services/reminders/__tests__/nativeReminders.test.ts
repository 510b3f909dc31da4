import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativeReminders } from '../nativeReminders.ts';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  // jest-expo has no mocks of Android's notification channel modules.
  requireNativeModule: () => ({
    addListener: () => ({ remove() {} }),
    getRegistrationInfoAsync: async () => null,
  }),
}));
jest.mock('expo-notifications');

const library = jest.mocked(Notifications);

const REMINDER = {
  id: 'reminder-1',
  title: 'Title',
  body: 'Body',
  fireAt: '2027-01-04T09:30:00.000Z',
};

function createResponse(actionIdentifier) {
  return { actionIdentifier, notification: { date: 0, request: { identifier: 'reminder-1' } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: true });
  library.getNotificationChannelAsync.mockResolvedValue(null);
  library.getLastNotificationResponse.mockReturnValue(null);
});

describe('permission', () => {
  it.each([
    ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [
      'a new iOS install',
      { status: 'undetermined', granted: false, canAskAgain: true },
      'requestable',
    ],
    [
      'a new Android install',
      { status: 'denied', granted: false, canAskAgain: true },
      'requestable',
    ],
    ['a final denial', { status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
    ['disabled notifications', { status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
  ])('maps %s', async (_name, response, expectedStatus) => {
    library.getPermissionsAsync.mockResolvedValue(response);

    expect((await createNativeReminders().getPermission()).status).toBe(expectedStatus);
  });

  it('is blocked by a disabled channel on Android only', async () => {
    library.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

    expect((await createNativeReminders().getPermission()).status).toBe(
      Platform.select({ ios: 'granted', android: 'blocked' }),
    );
  });

  it('reports denied exact alarms', async () => {
    library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });

    expect((await createNativeReminders().getPermission()).allowsExactAlarms).toBe(false);
  });

  it('creates the Android channel before the prompt', async () => {
    let channelCalls;
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelCalls = [...library.setNotificationChannelAsync.mock.calls];
    });

    await createNativeReminders().requestPermission();

    expect(channelCalls).toEqual(
      Platform.select({
        ios: [],
        android: [['doseReminders', { name: 'Dose reminders', importance: 6 }]],
      }),
    );
  });
});

describe('scheduling', () => {
  it('uses a calendar trigger on iOS and a date trigger on Android', async () => {
    await createNativeReminders().scheduleReminder(REMINDER);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: { title: 'Title', body: 'Body', sound: true, categoryIdentifier: 'doseReminder' },
      trigger: Platform.select({
        ios: { type: 'calendar', year: 2027, month: 1, day: 4, hour: 9, minute: 30 },
        android: { type: 'date', date: new Date(REMINDER.fireAt), channelId: 'doseReminders' },
      }),
    });
  });

  it('registers one "Log dose" action that opens the app', async () => {
    const reminders = createNativeReminders();

    await reminders.scheduleReminder(REMINDER);
    await reminders.scheduleReminder(REMINDER);

    expect(library.setNotificationCategoryAsync.mock.calls).toEqual([
      [
        'doseReminder',
        [
          {
            identifier: 'logDose',
            buttonTitle: 'Log dose',
            options: { opensAppToForeground: true },
          },
        ],
      ],
    ]);
  });

  it('lists the pending and the delivered ids', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'pending' }]);
    library.getPresentedNotificationsAsync.mockResolvedValue([
      { request: { identifier: 'delivered' } },
    ]);
    const reminders = createNativeReminders();

    expect(await reminders.listPendingIds()).toEqual(['pending']);
    expect(await reminders.listDeliveredIds()).toEqual(['delivered']);
  });

  it('cancels and dismisses only the given ids', async () => {
    await createNativeReminders().cancelReminders(['reminder-1']);

    expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['reminder-1']]);
    expect(library.dismissNotificationAsync.mock.calls).toEqual([['reminder-1']]);
    expect(library.cancelAllScheduledNotificationsAsync).not.toHaveBeenCalled();
  });

  it('removes every reminder and the last response without ids', async () => {
    await createNativeReminders().cancelReminders();

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('responses', () => {
  it('reports and clears the response that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse('logDose'));
    const listener = jest.fn();

    createNativeReminders().addResponseListener(listener);

    expect(listener.mock.calls).toEqual([[{ reminderId: 'reminder-1', action: 'logDose' }]]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports the default action as `open`', () => {
    const listener = jest.fn();
    createNativeReminders().addResponseListener(listener);

    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(createResponse(Notifications.DEFAULT_ACTION_IDENTIFIER));

    expect(listener.mock.calls).toEqual([[{ reminderId: 'reminder-1', action: 'open' }]]);
  });
});
