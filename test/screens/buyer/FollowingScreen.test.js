import { fireEvent, screen } from '@testing-library/react-native';
import FollowingScreen from '../../../src/screens/buyer/FollowingScreen';
import {
  buildListingSummary,
  buildPage,
  buildStore,
} from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';

const renderFollowing = (stores, offers) => {
  fakeApi.on('GET /following/stores', buildPage(stores));
  fakeApi.on('GET /following/listings', buildPage(offers));
  return renderScreen(FollowingScreen);
};

test.each([
  ['No favourites yet', [], []],
  ['Nothing on offer yet', [buildStore()], []],
  ['Morning pastry box', [buildStore()], [buildListingSummary()]],
])('shows "%s"', async (expectedText, stores, offers) => {
  await renderFollowing(stores, offers);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('unfollowing removes the store from the list', async () => {
  await renderFollowing([buildStore()], []);
  fireEvent.press(screen.getByText('Stores'));
  const unfollowButton = await screen.findByLabelText('Unfollow Fog & Flour');
  fakeApi.on('DELETE /stores/{id}/follow', { isFollowing: false });
  fakeApi.on('GET /following/stores', buildPage());

  fireEvent.press(unfollowButton);

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});
