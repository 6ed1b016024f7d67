import AsyncStorage from '@react-native-async-storage/async-storage';
import TileMap from '../../../src/components/map/TileMap';
import CodeScanner from './CodeScanner';
import DateTimePicker from './DateTimePicker';
import { createLinkingService } from './linking';
import { getCurrentPosition } from './location';
import { subscribeToConnectivity } from './network';
import { createNotificationService } from './notifications';
import {
  checkPermission,
  openSettings,
  requestPermission,
} from './permissions';
import { pickPhotos } from './photos';
import { shareText } from './sharing';

export const createPreviewServices = () => ({
  storage: AsyncStorage,
  permissions: { checkPermission, requestPermission, openSettings },
  location: { getCurrentPosition },
  photos: { pickPhotos },
  notifications: createNotificationService(),
  linking: createLinkingService(),
  network: { subscribeToConnectivity },
  sharing: { shareText },
  device: { getLocale: () => navigator.language },
  CodeScanner,
  DateTimePicker,
  MapView: TileMap,
});
