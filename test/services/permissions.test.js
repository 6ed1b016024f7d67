import { Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';
import {
  checkPermission,
  openSettings,
  requestPermission,
} from '../../src/services/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { ANDROID, IOS } = Permissions.PERMISSIONS;

const requestNotifications = status => {
  Permissions.requestNotifications.mockResolvedValue({ status });
  return requestPermission('notifications');
};

// The service remembers a blocked request until the next one.
beforeEach(() => requestNotifications('denied'));
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('native status %s', (status, expectedStatus) => {
  test(`a camera check gives ${expectedStatus}`, async () => {
    Permissions.check.mockResolvedValue(status);

    expect(await checkPermission('camera')).toBe(expectedStatus);
  });

  test(`a camera request gives ${expectedStatus}`, async () => {
    Permissions.requestMultiple.mockResolvedValue({ [IOS.CAMERA]: status });

    expect(await requestPermission('camera')).toBe(expectedStatus);
  });

  test(`a notification check gives ${expectedStatus}`, async () => {
    Permissions.checkNotifications.mockResolvedValue({ status });

    expect(await checkPermission('notifications')).toBe(expectedStatus);
  });

  test(`a notification request gives ${expectedStatus}`, async () => {
    expect(await requestNotifications(status)).toBe(expectedStatus);
  });
});

test('approximate location on Android counts as granted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Permissions.requestMultiple.mockResolvedValue({
    [ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
    [ANDROID.ACCESS_FINE_LOCATION]: 'denied',
  });

  expect(await requestPermission('location')).toBe('granted');
});

test.each([
  ['denied', 'blocked'],
  ['granted', 'granted'],
])(
  'after a blocked notification request, a native check of %s gives %s',
  async (status, expectedStatus) => {
    await requestNotifications('blocked');
    Permissions.checkNotifications.mockResolvedValue({ status });

    expect(await checkPermission('notifications')).toBe(expectedStatus);
  },
);

test('opens the system settings', async () => {
  await openSettings();

  expect(Permissions.openSettings).toHaveBeenCalledTimes(1);
});
