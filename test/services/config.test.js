import { createConfig } from '../../src/services/config';

test('a debug build defaults to localhost', () => {
  expect(createConfig({ isDebugBuild: true })).toEqual({
    apiUrl: 'http://localhost:8000',
  });
});

test('removes a trailing slash from the API URL', () => {
  expect(
    createConfig({ apiUrl: 'https://api.test/', isDebugBuild: false }),
  ).toEqual({ apiUrl: 'https://api.test' });
});

test.each([undefined, '', 'http://api.test'])(
  'a release build rejects the API URL %p',
  apiUrl => {
    expect(() => createConfig({ apiUrl, isDebugBuild: false })).toThrow(
      'API_URL must start with https://',
    );
  },
);
