import { View } from 'react-native';

import { POINT } from './fixtures';

const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
};

const createFakeView = testID => props => <View {...props} testID={testID} />;

const createFakeStorage = () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
    items,
  };
};

const resolveWith = value => jest.fn().mockResolvedValue(value);

/** `overrides` are merged into each service; a component is replaced whole. */
export const createFakeServices = (overrides = {}) => {
  const connectivity = createEmitter();
  const presses = createEmitter();
  const urls = createEmitter();
  const services = {
    storage: createFakeStorage(),
    permissions: {
      checkPermission: resolveWith('granted'),
      requestPermission: resolveWith('granted'),
      openSettings: resolveWith(),
    },
    location: {
      getCurrentPosition: resolveWith({ status: 'success', point: POINT }),
    },
    photos: { pickPhotos: resolveWith({ status: 'cancelled' }) },
    notifications: {
      showNotification: resolveWith(),
      scheduleNotification: resolveWith(),
      cancelNotification: resolveWith(),
      getScheduledIds: resolveWith([]),
      cancelAllNotifications: resolveWith(),
      getInitialLink: resolveWith(null),
      subscribeToPresses: presses.subscribe,
      emitPress: presses.emit,
    },
    linking: {
      prefix: 'lastloaf://',
      openUrl: resolveWith(),
      getInitialUrl: resolveWith(null),
      subscribeToUrls: urls.subscribe,
      emitUrl: urls.emit,
    },
    network: {
      subscribeToConnectivity: connectivity.subscribe,
      emitConnectivity: connectivity.emit,
    },
    sharing: { shareText: resolveWith() },
    device: { getLocale: jest.fn(() => 'en-US') },
    CodeScanner: createFakeView('code-scanner'),
    DateTimePicker: createFakeView('date-time-picker'),
    MapView: createFakeView('map-view'),
  };
  for (const [name, override] of Object.entries(overrides)) {
    services[name] =
      typeof override === 'function'
        ? override
        : { ...services[name], ...override };
  }
  return services;
};
