import { useState } from 'react';
import { clamp, isInViewport, toPoint } from './projection';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;

const EDGE_MARGIN = 24;

/** The visible area: it follows `center` and `zoom` until the user pans or zooms. */
export const useViewport = ({ center, zoom, isInteractive }) => {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState({ center, zoom });
  const [target, setTarget] = useState({ center, zoom });
  const viewport = { ...size, ...camera };

  const hasCenterChanged =
    center.lat !== target.center.lat || center.lng !== target.center.lng;
  const hasZoomChanged = zoom !== target.zoom;
  if (hasCenterChanged || hasZoomChanged) {
    setTarget({ center, zoom });
    // A tap that moves the pin must not move the map under the finger.
    const isCenterVisible =
      isInteractive && isInViewport(center, viewport, -EDGE_MARGIN);
    if (hasZoomChanged || !isCenterVisible) {
      setCamera({ center, zoom: hasZoomChanged ? zoom : camera.zoom });
    }
  }

  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });

  const panBy = (dx, dy) =>
    setCamera(current => ({
      ...current,
      center: toPoint(
        { x: size.width / 2 - dx, y: size.height / 2 - dy },
        { ...size, ...current },
      ),
    }));

  const zoomBy = levelCount =>
    setCamera(current => ({
      ...current,
      zoom: clamp(current.zoom + levelCount, MIN_ZOOM, MAX_ZOOM),
    }));

  return { viewport, handleLayout, panBy, zoomBy };
};
