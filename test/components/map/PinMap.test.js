import { screen } from '@testing-library/react-native';
import PinMap from '../../../src/components/map/PinMap';
import { fakeApi, renderScreen } from '../../helpers';
import { CENTER, TILE_METADATA } from './fixtures';

const ADDRESS = '1420 Haight Street';

const renderPinMap = point =>
  renderScreen(() => <PinMap point={point} address={ADDRESS} />);

test('uses the injected MapView inside the tile bounds', async () => {
  fakeApi.on('GET /tiles/metadata', TILE_METADATA);

  await renderPinMap(CENTER);

  expect(await screen.findByTestId('map-view')).toHaveProp('center', CENTER);
});

test('shows the attribution with the tiles', async () => {
  fakeApi.on('GET /tiles/metadata', TILE_METADATA);

  await renderPinMap(CENTER);

  expect(await screen.findByText(TILE_METADATA.attribution)).toBeOnTheScreen();
});

test('shows the address outside the tile bounds', async () => {
  fakeApi.on('GET /tiles/metadata', TILE_METADATA);

  await renderPinMap({ lat: 52.52, lng: 13.4 });

  expect(await screen.findByText(ADDRESS)).toBeOnTheScreen();
});

test('shows the address when the tile metadata cannot be loaded', async () => {
  fakeApi.disconnect('GET /tiles/metadata');

  await renderPinMap(CENTER);

  expect(await screen.findByText(ADDRESS)).toBeOnTheScreen();
});
