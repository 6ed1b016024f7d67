import { getCurrentPosition, getSimulatedPosition } from './location';
import { showSystemDialog } from './systemUi';

const BROWSER_PERMISSION_NAMES = {
  camera: 'camera',
  location: 'geolocation',
  notifications: 'notifications',
};

/** A status stored under this key, as by a browser test, replaces the browser's. */
const getSimulatedPermission = name =>
  localStorage.getItem(`preview:permission:${name}`) ??
  (name === 'location' && getSimulatedPosition() ? 'granted' : null);

const getBrowserState = async name => {
  const { state } = await navigator.permissions.query({
    name: BROWSER_PERMISSION_NAMES[name],
  });
  return state;
};

const BROWSER_REQUESTS = {
  // The scanner stand-in opens no camera, so there is no prompt to show.
  camera: async () => (await getBrowserState('camera')) !== 'denied',
  location: async () =>
    (await getBrowserState('location')) === 'granted' ||
    (await getCurrentPosition()).status !== 'denied',
  notifications: async () =>
    (await getBrowserState('notifications')) === 'granted' ||
    (await Notification.requestPermission()) === 'granted',
};

export const checkPermission = async name => {
  const simulatedStatus = getSimulatedPermission(name);
  if (simulatedStatus) {
    return simulatedStatus;
  }
  const state = await getBrowserState(name);
  const isGranted =
    name === 'camera' ? state !== 'denied' : state === 'granted';
  return isGranted ? 'granted' : 'denied';
};

export const requestPermission = async name =>
  getSimulatedPermission(name) ??
  ((await BROWSER_REQUESTS[name]()) ? 'granted' : 'denied');

export const openSettings = async () =>
  showSystemDialog({
    title: 'Settings',
    message:
      'A phone opens Lastloaf’s settings here. In the preview, change the permission in your browser’s site settings.',
  });
