import notifee, {
  AlarmType,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

// NotificationChannels.kt creates the channels, with localized names.
const UPDATES_CHANNEL_ID = 'updates';
const REMINDERS_CHANNEL_ID = 'reminders';

// Android renders a notification's title and body as HTML.
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

const buildNotification = ({ id, title, body, link }, channelId) => ({
  id,
  title: escapeText(title),
  body: escapeText(body),
  data: link ? { link } : {},
  android: {
    channelId,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default' },
});

// An inexact alarm fires in Doze mode and needs no SCHEDULE_EXACT_ALARM permission.
const buildTrigger = timestamp => ({
  type: TriggerType.TIMESTAMP,
  timestamp,
  alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
});

export const createNotificationService = () => {
  const pressListeners = new Set();

  const handleEvent = async ({ type, detail }) => {
    const link = detail.notification?.data?.link;
    if (type === EventType.PRESS && link) {
      pressListeners.forEach(onLink => onLink(link));
    }
  };

  notifee.onForegroundEvent(handleEvent);
  // Android reports a press here while the app is in the background.
  notifee.onBackgroundEvent(handleEvent);

  return {
    showNotification: notification =>
      notifee.displayNotification(
        buildNotification(notification, UPDATES_CHANNEL_ID),
      ),
    scheduleNotification: notification =>
      notifee.createTriggerNotification(
        buildNotification(notification, REMINDERS_CHANNEL_ID),
        buildTrigger(notification.timestamp),
      ),
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    getInitialLink: async () => {
      const initialPress = await notifee.getInitialNotification();
      return initialPress?.notification.data?.link ?? null;
    },
    subscribeToPresses: onLink => {
      pressListeners.add(onLink);
      return () => pressListeners.delete(onLink);
    },
  };
};
