import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requestPermission } from '../../src/services/permissions';
import { pickPhotos } from '../../src/services/photos';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('../../src/services/permissions', () => ({
  requestPermission: jest.fn(),
}));

const ASSET = { uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpeg' };

test('a camera photo has a file for FormData', async () => {
  requestPermission.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [ASSET] });

  expect(await pickPhotos({ source: 'camera', limit: 4 })).toEqual({
    status: 'success',
    photos: [
      {
        uri: ASSET.uri,
        file: { uri: ASSET.uri, name: 'a.jpg', type: 'image/jpeg' },
      },
    ],
  });
});

test('returns at most `limit` photos', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });

  const { photos } = await pickPhotos({ source: 'library', limit: 2 });

  expect(photos).toHaveLength(2);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'unavailable'],
])('the picker response %j gives %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await pickPhotos({ source: 'library', limit: 1 })).toEqual({ status });
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('the camera permission %s gives %s', async (permission, status) => {
  requestPermission.mockResolvedValue(permission);

  expect(await pickPhotos({ source: 'camera', limit: 1 })).toEqual({ status });
});
