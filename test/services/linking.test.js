import { Linking } from 'react-native';
import { getInitialUrl, subscribeToUrls } from '../../src/services/linking';

const URL = 'lastloaf://orders/1';

test('returns the URL that started the app', async () => {
  Linking.getInitialURL.mockResolvedValue(URL);

  expect(await getInitialUrl()).toBe(URL);
});

test('reports a URL that arrives while the app runs', () => {
  const onUrl = jest.fn();
  subscribeToUrls(onUrl);

  Linking.addEventListener.mock.lastCall[1]({ url: URL });

  expect(onUrl).toHaveBeenCalledWith(URL);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValue({ remove });
  const unsubscribe = subscribeToUrls(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
