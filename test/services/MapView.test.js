import { fireEvent, screen } from '@testing-library/react-native';
import NativeMapView from 'react-native-maps';
import MapView from '../../src/services/MapView.ios';
import { CENTER, TILE_METADATA } from '../components/map/fixtures';
import { renderScreen } from '../helpers';

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');

  class MockMapView extends Component {
    animateCamera() {}

    render() {
      return <View testID="native-map" {...this.props} />;
    }
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: View,
    UrlTile: View,
  };
});

const renderMap = props =>
  renderScreen(() => (
    <MapView
      center={CENTER}
      zoom={16}
      pins={[{ id: 'store', point: CENTER, label: 'Fog & Flour' }]}
      tileMetadata={TILE_METADATA}
      isInteractive
      {...props}
    />
  ));

const pressMap = action =>
  fireEvent.press(screen.getByTestId('native-map'), {
    nativeEvent: { action, coordinate: { latitude: 1, longitude: 2 } },
  });

test('a press on the map reports its point', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });

  pressMap('press');

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test('a press on a marker reports no point', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });

  pressMap('marker-press');

  expect(onPress).not.toHaveBeenCalled();
});

test('a press on a marker reports its id', async () => {
  const onPinPress = jest.fn();
  await renderMap({ onPinPress });

  fireEvent.press(screen.getByLabelText('Fog & Flour'));

  expect(onPinPress).toHaveBeenCalledWith('store');
});

test('the initial region is not animated', async () => {
  const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera');

  await renderMap();

  expect(animateCamera).not.toHaveBeenCalled();
});
