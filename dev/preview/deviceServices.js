import { FOCUSED_DEVICE_KEY } from './storageKeys';

/** The phones on the preview page share an origin, so each gets its own key prefix. */
export const createDeviceStorage = deviceName => {
  const getDeviceKey = key => `${deviceName}:${key}`;
  return {
    getItem: async key => localStorage.getItem(getDeviceKey(key)),
    setItem: async (key, value) =>
      localStorage.setItem(getDeviceKey(key), value),
    removeItem: async key => localStorage.removeItem(getDeviceKey(key)),
  };
};

export const setFocusedDevice = deviceName =>
  localStorage.setItem(FOCUSED_DEVICE_KEY, deviceName);

const SIMULATED_OFFLINE_EVENT = 'preview:offline';

/** Tells the app in `deviceWindow` that the network is gone or back. */
export const setSimulatedOffline = (deviceWindow, isOffline) =>
  deviceWindow.dispatchEvent(
    new CustomEvent(SIMULATED_OFFLINE_EVENT, { detail: isOffline }),
  );

/** Fails this frame's requests while it is offline. The app closes its own socket. */
const blockRequestsWhileOffline = () => {
  let isOffline = false;
  window.addEventListener(SIMULATED_OFFLINE_EVENT, event => {
    isOffline = event.detail;
  });
  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, ...options) {
      super.open(method, isOffline ? 'about:invalid' : url, ...options);
    }
  };
};

/** Adapts `services` to one of several phones on the preview page. */
export const createDeviceServices = (services, deviceName) => {
  window.addEventListener('pointerdown', () => setFocusedDevice(deviceName), {
    capture: true,
  });
  blockRequestsWhileOffline();

  return {
    ...services,
    storage: createDeviceStorage(deviceName),
    linking: {
      ...services.linking,
      // Every phone receives a link; only the one used last opens it.
      subscribeToUrls: onUrl =>
        services.linking.subscribeToUrls(url => {
          if (localStorage.getItem(FOCUSED_DEVICE_KEY) === deviceName) {
            onUrl(url);
          }
        }),
    },
    network: {
      subscribeToConnectivity: onChange => {
        const handleEvent = event => onChange(!event.detail);
        window.addEventListener(SIMULATED_OFFLINE_EVENT, handleEvent);
        onChange(true);
        return () =>
          window.removeEventListener(SIMULATED_OFFLINE_EVENT, handleEvent);
      },
    },
  };
};
