import { Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';

const { ANDROID, IOS } = Permissions.PERMISSIONS;

// The first permission of a list decides the status. Android 12 requires both
// location permissions in one request, and approximate location is sufficient.
const NATIVE_PERMISSIONS = {
  android: {
    camera: [ANDROID.CAMERA],
    location: [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION],
  },
  ios: {
    camera: [IOS.CAMERA],
    location: [IOS.LOCATION_WHEN_IN_USE],
  },
};

const normalizeStatus = status =>
  status === Permissions.RESULTS.LIMITED ? 'granted' : status;

// Android pauses the app for every request, even a blocked one, and the check
// on resume would replace 'blocked' with 'denied' and hide the way to Settings.
let wereNotificationsBlocked = false;

/** Android reports 'blocked' only from requestPermission, and 'denied' here. */
export const checkPermission = async name => {
  if (name === 'notifications') {
    const { status } = await Permissions.checkNotifications();
    return status === 'denied' && wereNotificationsBlocked
      ? 'blocked'
      : normalizeStatus(status);
  }
  const [permission] = NATIVE_PERMISSIONS[Platform.OS][name];
  return normalizeStatus(await Permissions.check(permission));
};

export const requestPermission = async name => {
  if (name === 'notifications') {
    const { status } = await Permissions.requestNotifications([
      'alert',
      'sound',
    ]);
    wereNotificationsBlocked = status === 'blocked';
    return normalizeStatus(status);
  }
  const permissions = NATIVE_PERMISSIONS[Platform.OS][name];
  const statuses = await Permissions.requestMultiple(permissions);
  return normalizeStatus(statuses[permissions[0]]);
};

export const openSettings = () => Permissions.openSettings();
