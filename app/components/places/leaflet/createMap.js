import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { palette } from '../../../../domain/places/palette.js';
import { colors, fonts } from '../../../constants/theme';
import { MAX_ZOOM, MIN_ZOOM } from '../geometry';
import { addSceneLayer, viewOfMap } from './sceneLayer';
import { distantShapesLayer, loadShapes, shapesLayer } from './shapesLayer';

// Country outlines give a distant map its surroundings, for longer when it is only a town's.
const lastCountriesZoom = ([west, , east]) => (east - west < 0.2 ? 10 : 9);

const BASEMAP_LAYERS = {
  tiles: async ({ url }) => L.tileLayer(url, { maxZoom: MAX_ZOOM, referrerPolicy: 'origin' }),
  pmtiles: async (basemap) => (await import('./streetsLayer')).pmtilesLayer(basemap),
  async vector(basemap) {
    const { streetsLayer } = await import('./streetsLayer');
    const lastZoom = lastCountriesZoom(basemap.bounds);
    const countries = distantShapesLayer(basemap.countriesUrl, lastZoom);
    return L.layerGroup([countries, streetsLayer(basemap, lastZoom + 1)]);
  },
  geojson: async ({ url }) => shapesLayer(await loadShapes(url)),
};

function addScale(map) {
  const scale = L.control.scale({ imperial: false, maxWidth: 80 }).addTo(map);
  Object.assign(scale.getContainer().firstChild.style, {
    margin: '0 0 2px 8px',
    background: colors.page,
    borderColor: colors.label,
    borderWidth: '1px',
    color: colors.label,
    font: `11px ${fonts.medium}`,
    textShadow: 'none',
  });
}

/** An invisible handle over a pin, which leaves mouse and touch dragging to Leaflet. */
function addPinHandle(map, onMove) {
  const icon = L.divIcon({ className: '', iconSize: [48, 48], iconAnchor: [24, 44] });
  const handle = L.marker([0, 0], { icon, draggable: true, autoPan: true, keyboard: false });
  let dragging = false;
  handle.on('dragstart', () => (dragging = true));
  handle.on('drag', () => onMove(handle.getLatLng().wrap(), false));
  handle.on('dragend', () => {
    dragging = false;
    onMove(handle.getLatLng().wrap(), true);
  });
  return (pin) => {
    if (!pin) handle.remove();
    else if (!dragging) handle.setLatLng(pin).addTo(map);
  };
}

/** `handlers()` gives the newest callbacks of MapSurface. */
export function createMap(element, { scene, view, embedded, handlers }) {
  const map = L.map(element, {
    center: view,
    zoom: view.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    worldCopyJump: true,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    // Inside a page, the wheel and a finger belong to the page's scrolling.
    scrollWheelZoom: !embedded,
    dragging: !embedded || !L.Browser.mobile || Boolean(handlers().onMovePin),
  });
  element.style.background = palette.land;
  const layer = addSceneLayer(map, scene);
  if (!embedded) addScale(map);
  let basemapLayer = null;
  let basemapTurn = 0;
  let viewAfterZoom = null;

  function show(next, glideMs) {
    // Leaflet drops a move that is asked for during a zoom.
    viewAfterZoom = map._animatingZoom ? next : null;
    if (viewAfterZoom) return;
    if (element.clientWidth) map.invalidateSize();
    const gliding = glideMs && { duration: glideMs / 1000, easeLinearity: 1 };
    map.setView(
      [next.lat, next.lng],
      gliding ? map.getZoom() : next.zoom,
      glideMs === 0 ? { animate: false } : gliding,
    );
  }

  // A screen under another one has no size; it keeps its view until it is back.
  const resizes = new ResizeObserver(() => {
    layer.setHidden(!element.clientWidth);
    if (element.clientWidth) map.invalidateSize();
  });
  resizes.observe(element);

  map.on({
    moveend: () => (viewAfterZoom ? show(viewAfterZoom) : handlers().onViewChange(viewOfMap(map))),
    dragstart: () => handlers().onPan?.(),
    keydown: ({ originalEvent }) => originalEvent.key.startsWith('Arrow') && handlers().onPan?.(),
    click: ({ containerPoint, latlng }) => {
      const { lat, lng } = latlng.wrap();
      handlers().onPress(layer.itemAt(containerPoint), { lat, lng });
    },
  });

  return {
    show,
    setDraggablePin: addPinHandle(map, ({ lat, lng }, dropped) =>
      handlers()[dropped ? 'onMovePin' : 'onDragPin']({ lat, lng }),
    ),
    /** `onDrawn(worked)` follows each batch of tiles: it has not worked when every one of them failed. */
    async setBasemap(basemap, onDrawn) {
      const turn = ++basemapTurn;
      const next = await BASEMAP_LAYERS[basemap.kind](basemap);
      if (turn !== basemapTurn) return;
      basemapLayer?.remove();
      let [loaded, failed] = [0, 0];
      next.on({
        loading: () => ([loaded, failed] = [0, 0]),
        tileload: () => loaded++,
        tileerror: () => failed++,
        load: () => onDrawn(loaded > 0 || failed === 0),
      });
      basemapLayer = next.addTo(map);
    },
    remove() {
      basemapTurn++;
      resizes.disconnect();
      // Leaflet finishes a running zoom on a timer, which would find the map gone.
      map._animatingZoom = false;
      map.remove();
    },
  };
}
