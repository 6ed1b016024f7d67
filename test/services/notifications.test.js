import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotificationService } from '../../src/services/notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...require('@notifee/react-native/dist/types/Notification'),
  ...require('@notifee/react-native/dist/types/Trigger'),
  default: {
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const NOTIFICATION = {
  id: '1',
  title: 'Ready',
  body: 'Come by',
  link: 'orders/1',
};
const DETAIL = { notification: { data: { link: 'orders/1' } } };

const emitEvent = (registration, type) =>
  notifee[registration].mock.lastCall[0]({ type, detail: DETAIL });

afterEach(() => jest.restoreAllMocks());

test('a shown notification carries its link', async () => {
  await createNotificationService().showNotification(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0].data).toEqual({
    link: 'orders/1',
  });
});

test.each([
  ['android', '&lt;b>Tom &amp; Jo'],
  ['ios', '<b>Tom & Jo'],
])(
  'markup in a title displays literally on %s',
  async (platform, expectedTitle) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createNotificationService().showNotification({
      ...NOTIFICATION,
      title: '<b>Tom & Jo',
    });

    expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
      expectedTitle,
    );
  },
);

test('a reminder uses an inexact alarm that fires while idle', async () => {
  await createNotificationService().scheduleNotification({
    ...NOTIFICATION,
    timestamp: 5000,
  });

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: 5000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press from %s reports the link',
  async registration => {
    const onLink = jest.fn();
    createNotificationService().subscribeToPresses(onLink);

    await emitEvent(registration, EventType.PRESS);

    expect(onLink).toHaveBeenCalledWith('orders/1');
  },
);

test('a dismissal reports no link', async () => {
  const onLink = jest.fn();
  createNotificationService().subscribeToPresses(onLink);

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(onLink).not.toHaveBeenCalled();
});

test('an unsubscribed listener receives no press', async () => {
  const onLink = jest.fn();
  const unsubscribe = createNotificationService().subscribeToPresses(onLink);

  unsubscribe();
  await emitEvent('onForegroundEvent', EventType.PRESS);

  expect(onLink).not.toHaveBeenCalled();
});

test.each([
  [DETAIL, 'orders/1'],
  [null, null],
])(
  'the initial notification %j gives the link %p',
  async (initialPress, expectedLink) => {
    notifee.getInitialNotification.mockResolvedValue(initialPress);

    expect(await createNotificationService().getInitialLink()).toBe(
      expectedLink,
    );
  },
);
