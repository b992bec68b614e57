import { useMemo } from 'react';
import { MAX_ZOOM, MIN_ZOOM, STREET_ZOOM, WHOLE_WORLD, clamp, isWellInside, viewOf } from './geometry';

const CLOSE_ENOUGH_ZOOM = 13;

/**
 * Moves a MapSurface. A move asked for before the surface is ready, or while it has no size, waits for it.
 * Spread `camera.surfaceProps` on the surface.
 */
export function useMapCamera() {
  return useMemo(() => {
    let surface = null;
    let size = null;
    let view = WHOLE_WORLD;
    let waiting = null;
    let moved = false;

    function move(destination, glideMs) {
      waiting = surface && size ? null : destination;
      if (waiting) return;
      view = destination();
      surface.show(view, moved ? glideMs : 0);
      moved = true;
    }
    const resume = () => waiting && move(waiting, 0);

    return {
      view: () => view,
      hasMoved: () => moved || Boolean(waiting),
      shows: (place) => moved && Boolean(size) && isWellInside(place, view, size),
      fit: (places, maxZoom) => places.length > 0 && move(() => viewOf(places, size, maxZoom)),
      centreOn: ({ lat, lng }, glideMs) =>
        move(
          () => ({ lat, lng, zoom: view.zoom < CLOSE_ENOUGH_ZOOM ? STREET_ZOOM - 1 : view.zoom }),
          glideMs,
        ),
      keepUpWith: ({ lat, lng }, glideMs) => move(() => ({ lat, lng, zoom: view.zoom }), glideMs),
      zoomBy: (levels) => move(() => ({ ...view, zoom: clamp(view.zoom + levels, MIN_ZOOM, MAX_ZOOM) })),
      surfaceProps: {
        onReady(readySurface) {
          surface = readySurface;
          resume();
        },
        onResize(layout) {
          size = layout.width > 0 && layout.height > 0 ? layout : null;
          resume();
        },
        onViewChange(nextView) {
          view = nextView;
        },
      },
    };
  }, []);
}
