import { checkPermission } from './permissions';
import { showBanner } from './systemUi';

// The phones on the preview page share localStorage; each frame has its own name.
const SCHEDULE_KEY = `preview:scheduledNotifications${window.name}`;
const POLL_INTERVAL_MS = 1000;

// The schedule is stored, so that it survives a reload as a phone's survives a restart.
const readSchedule = () => JSON.parse(localStorage.getItem(SCHEDULE_KEY)) ?? [];

const writeSchedule = notifications =>
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify(notifications));

const removeFromSchedule = id =>
  writeSchedule(readSchedule().filter(notification => notification.id !== id));

export const createNotificationService = () => {
  const pressListeners = new Set();
  // Browser tests count notifications here, since banners disappear.
  window.shownNotifications = [];

  const showNotification = async ({ id, title, body, link }) => {
    if ((await checkPermission('notifications')) !== 'granted') {
      return;
    }
    window.shownNotifications.push({ id, title, body, link });
    showBanner({
      title,
      body,
      onPress: () => link && pressListeners.forEach(onLink => onLink(link)),
    });
  };

  const showDueNotifications = () =>
    readSchedule()
      .filter(({ timestamp }) => timestamp <= Date.now())
      .forEach(notification => {
        removeFromSchedule(notification.id);
        showNotification(notification);
      });
  setInterval(showDueNotifications, POLL_INTERVAL_MS);

  return {
    showNotification,
    scheduleNotification: async notification => {
      if (notification.timestamp <= Date.now()) {
        throw new Error(`timestamp ${notification.timestamp} is in the past`);
      }
      removeFromSchedule(notification.id);
      writeSchedule([...readSchedule(), notification]);
    },
    cancelNotification: async id => removeFromSchedule(id),
    cancelAllNotifications: async () => writeSchedule([]),
    getScheduledIds: async () => readSchedule().map(({ id }) => id),
    // A banner exists only while the preview runs, so none can start it.
    getInitialLink: async () => null,
    subscribeToPresses: onLink => {
      pressListeners.add(onLink);
      return () => pressListeners.delete(onLink);
    },
  };
};
