import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requestPermission } from './permissions';

// A quality below 1 re-encodes the photo; otherwise iOS can label HEIC bytes as JPEG.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2048,
  maxHeight: 2048,
};

const parsePickerResponse = ({ didCancel, errorCode, assets }, limit) => {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  // Android's fallback document picker ignores selectionLimit.
  const photos = assets.slice(0, limit).map(({ uri, fileName, type }) => ({
    uri,
    file: { uri, name: fileName, type },
  }));
  return { status: 'success', photos };
};

const takePhoto = async () => {
  // The picker does not request the permission when the manifest declares it.
  const permission = await requestPermission('camera');
  if (permission !== 'granted') {
    return { status: permission === 'unavailable' ? 'unavailable' : 'denied' };
  }
  return parsePickerResponse(await launchCamera(PHOTO_OPTIONS), 1);
};

const selectPhotos = async limit => {
  const options = { ...PHOTO_OPTIONS, selectionLimit: limit };
  return parsePickerResponse(await launchImageLibrary(options), limit);
};

export const pickPhotos = ({ source, limit }) =>
  source === 'camera' ? takePhoto() : selectPhotos(limit);
