import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const MAX_TAP_DISTANCE = 8;

const getDistance = (a, b) => Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY);

const copyTouches = ({ nativeEvent }) =>
  nativeEvent.touches.map(({ pageX, pageY }) => ({ pageX, pageY }));

/** Turns touches into taps, drags and pinches. It has no children, so tap positions are its own. */
const GestureSurface = ({ onTap, onPan, onZoom }) => {
  const gesture = useRef(null);

  const handleGrant = event => {
    const { locationX: x, locationY: y } = event.nativeEvent;
    gesture.current = { tapPosition: { x, y }, touches: copyTouches(event) };
    // Returning true stops a surrounding Android ScrollView from taking the gesture.
    return true;
  };

  const handleMove = event => {
    const { tapPosition, touches: previous } = gesture.current;
    const touches = copyTouches(event);
    const isSingleTouch = touches.length === 1 && previous.length === 1;

    if (isSingleTouch) {
      const [from, to] = [previous[0], touches[0]];
      if (tapPosition && getDistance(from, to) < MAX_TAP_DISTANCE) {
        return;
      }
      onPan(to.pageX - from.pageX, to.pageY - from.pageY);
    } else if (touches.length === 2 && previous.length === 2) {
      onZoom(Math.log2(getDistance(...touches) / getDistance(...previous)));
    }
    gesture.current = { tapPosition: null, touches };
  };

  const handleRelease = () => {
    if (gesture.current.tapPosition) {
      onTap(gesture.current.tapPosition);
    }
  };

  return (
    <View
      testID="map-gesture-surface"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
    />
  );
};

export default GestureSurface;
