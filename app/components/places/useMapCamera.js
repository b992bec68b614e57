import { useState } from 'react';
import { isOneBuilding } from './clusters';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  STREET_ZOOM,
  WHOLE_WORLD,
  clamp,
  isWellInside,
  pixelOf,
  viewOf,
} from './geometry';

const CLOSE_ENOUGH_ZOOM = 13;

function createCamera() {
  let surface = null;
  let size = null;
  let view = WHOLE_WORLD;
  let waiting = null;
  let home = [];
  let homeIsNew = false;
  let moved = false;
  let buttonsAt = () => null;
  const frame = () => ({ ...size, buttons: buttonsAt(size.height) });

  function move(destination, glideMs) {
    waiting = surface && size ? null : destination;
    if (waiting) return;
    view = destination();
    surface.show(view, moved ? glideMs : 0);
    moved = true;
  }
  function resume() {
    if (waiting) move(waiting, 0);
    if (moved || !homeIsNew || !size) return;
    surface.show((view = viewOf(home, size)), 0);
    homeIsNew = false;
  }

  return {
    /** The corners of the basemap's streets, if it has any. */
    home: () => home,
    shows: (place) => moved && Boolean(size) && isWellInside(place, view, frame()),
    /** Where on the map a place is just now. */
    pixelOf: (place) => pixelOf(place, view, size),
    fit: (places, maxZoom) => places.length > 0 && move(() => viewOf(places, frame(), maxZoom)),
    /** Moves to the places, keeping the zoom if it shows streets and holds them all. */
    centreOn: (...places) =>
      move(() => viewOf(places, frame(), view.zoom < CLOSE_ENOUGH_ZOOM ? STREET_ZOOM - 1 : view.zoom)),
    panTo: ({ lat, lng }, glideMs) => move(() => ({ lat, lng, zoom: view.zoom }), glideMs),
    /** Zooms in on a cluster. False when its members stand too close together for that to help. */
    openCluster({ members }) {
      if (isOneBuilding({ members }) || Math.round(view.zoom) >= MAX_ZOOM - 1) return false;
      const closer = viewOf(members, frame(), MAX_ZOOM);
      move(() => ({ ...closer, zoom: clamp(closer.zoom, Math.round(view.zoom) + 1, MAX_ZOOM - 1) }));
      return true;
    },
    zoomBy: (levels) => move(() => ({ ...view, zoom: clamp(view.zoom + levels, MIN_ZOOM, MAX_ZOOM) })),
    /** `cornerAt(mapHeight)` is the `{width, height}` that the buttons cover. */
    keepClearOfButtons(cornerAt) {
      buttonsAt = cornerAt;
    },
    surfaceProps: {
      onReady(readySurface) {
        surface = readySurface;
        resume();
      },
      onResize(layout) {
        size = layout.width > 0 && layout.height > 0 ? layout : null;
        resume();
      },
      // Where the basemap has streets: the place to wait until there is something to show.
      onHome(corners) {
        home = corners;
        homeIsNew = true;
        resume();
      },
      onViewChange(nextView) {
        view = nextView;
      },
    },
  };
}

/**
 * Moves a MapSurface. A move asked for before the surface is ready, or while it has no size, waits for it.
 * Spread `camera.surfaceProps` on the surface.
 */
export const useMapCamera = () => useState(createCamera)[0];
