import { fireEvent, screen } from '@testing-library/react-native';
import StoreMapScreen from '../../../src/screens/buyer/StoreMapScreen';
import { buildId, buildMapStore, buildPage } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';

const KITCHEN = buildMapStore({ id: buildId(1), name: 'Kumo Kitchen' });

const renderMap = (stores = [buildMapStore(), KITCHEN]) => {
  fakeApi.on('GET /map/stores', buildPage(stores));
  return renderScreen(StoreMapScreen);
};

test('has a pin for each store, with the nearest selected', async () => {
  await renderMap();

  expect((await screen.findByTestId('map-view')).props.pins).toMatchObject([
    { label: 'Fog & Flour', isSelected: true },
    { label: 'Kumo Kitchen', isSelected: false },
  ]);
});

test('opens the store of the pressed pin', async () => {
  const { navigationRef } = await renderMap();

  fireEvent(await screen.findByTestId('map-view'), 'pinPress', KITCHEN.id);
  fireEvent.press(screen.getByText('View store'));

  expect(navigationRef.getCurrentRoute().params).toEqual({
    storeId: KITCHEN.id,
  });
});

test('steps to the next store', async () => {
  await renderMap();
  await screen.findByTestId('map-view');

  fireEvent.press(screen.getByLabelText('Next store'));

  expect(screen.getByText('Kumo Kitchen')).toBeOnTheScreen();
});

test('offers a wider radius when no store is nearby', async () => {
  await renderMap([]);

  expect(await screen.findByText('Widen radius to 5 km')).toBeOnTheScreen();
});
