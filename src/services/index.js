import AsyncStorage from '@react-native-async-storage/async-storage';
import CodeScanner from './CodeScanner';
import DateTimePicker from './DateTimePicker';
import * as device from './device';
import * as linking from './linking';
import * as location from './location';
import MapView from './MapView';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import * as permissions from './permissions';
import * as photos from './photos';
import * as sharing from './sharing';

export const createNativeServices = config => ({
  // The default instance is excluded from iCloud backups; a named one is not.
  storage: AsyncStorage,
  permissions,
  location,
  photos,
  notifications: createNotificationService(),
  linking,
  network: createNetworkService(config),
  sharing,
  device,
  CodeScanner,
  DateTimePicker,
  MapView,
});
