import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import TileMap from '../../../src/components/map/TileMap';
import { renderScreen } from '../../helpers';
import { CENTER } from './fixtures';

const AdjustableMap = props => {
  const [point, setPoint] = useState(CENTER);
  return (
    <TileMap
      center={point}
      zoom={16}
      pins={[{ id: 'store', point, label: 'Fog & Flour' }]}
      isInteractive
      onPress={setPoint}
      {...props}
    />
  );
};

const renderMap = async props => {
  await renderScreen(() => <AdjustableMap {...props} />);
  fireEvent(screen.getByTestId('tile-map'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 200 } },
  });
};

const emitTouches = (eventName, ...positions) =>
  fireEvent(screen.getByTestId('map-gesture-surface'), eventName, {
    nativeEvent: {
      locationX: positions[0]?.x,
      locationY: positions[0]?.y,
      touches: positions.map(({ x, y }) => ({ pageX: x, pageY: y })),
    },
  });

const tapMap = position => {
  emitTouches('responderGrant', position);
  emitTouches('responderRelease');
};

const getPinTip = () => {
  const { left, top, width } = StyleSheet.flatten(
    screen.getByTestId('map-pin').props.style,
  );
  return { x: Math.round(left + width / 2), y: Math.round(top + 44) };
};

test('a tap moves the pin to the tapped position', async () => {
  await renderMap();

  tapMap({ x: 100, y: 60 });

  expect(getPinTip()).toEqual({ x: 100, y: 60 });
});

test('a drag pans the map', async () => {
  await renderMap();

  emitTouches('responderGrant', { x: 50, y: 50 });
  emitTouches('responderMove', { x: 90, y: 70 });
  emitTouches('responderRelease');

  expect(getPinTip()).toEqual({ x: 190, y: 120 });
});

test('a pinch zooms around the center', async () => {
  await renderMap();
  tapMap({ x: 170, y: 100 });

  emitTouches('responderGrant', { x: 0, y: 0 }, { x: 50, y: 0 });
  emitTouches('responderMove', { x: 0, y: 0 }, { x: 100, y: 0 });

  expect(getPinTip()).toEqual({ x: 190, y: 100 });
});

test('Zoom in doubles the scale', async () => {
  await renderMap();
  tapMap({ x: 170, y: 100 });

  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

  expect(getPinTip()).toEqual({ x: 190, y: 100 });
});

test('pressing a labelled pin reports its id', async () => {
  const onPinPress = jest.fn();
  await renderMap({ onPinPress });

  fireEvent.press(screen.getByRole('button', { name: 'Fog & Flour' }));

  expect(onPinPress).toHaveBeenCalledWith('store');
});

test('a static map has no zoom buttons', async () => {
  await renderMap({ isInteractive: false });

  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});
