import FollowUsScreen from '../../../src/screens/account/FollowUsScreen';
import { buildPage } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';
import { expectText, pressButton } from '../../helpers/interactions';

const link = { network: 'instagram', url: 'https://example.com/instagram' };

beforeEach(() => fakeApi.on('GET /social-links', buildPage([link])));

test('a social button opens its page', async () => {
  const { services } = await renderScreen(FollowUsScreen);

  await pressButton(/Instagram/);

  expect(services.linking.openUrl).toHaveBeenCalledWith(link.url);
});

test('a page that cannot be opened is reported', async () => {
  const openUrl = jest.fn().mockRejectedValue(new Error('no URL handler'));
  await renderScreen(FollowUsScreen, { services: { linking: { openUrl } } });

  await pressButton(/Instagram/);

  await expectText('This phone couldn’t open that link.');
});

test('no configured links shows the empty state', async () => {
  fakeApi.on('GET /social-links', buildPage([]));

  await renderScreen(FollowUsScreen);

  await expectText('No pages to follow yet');
});
