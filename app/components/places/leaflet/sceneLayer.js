import L from 'leaflet';
import { boundsOf } from '../geometry';
import { itemAt, paintFrame } from './painter';

const MARGIN = 48;

export const viewOfMap = (map) => ({ ...map.getCenter(), zoom: map.getZoom() });

/** Draws the whole scene on one canvas, at most once a frame and only while something changes. */
export function addSceneLayer(map, scene) {
  const canvas = L.DomUtil.create('canvas', 'leaflet-zoom-animated', map.getPane('overlayPane'));
  const pen = canvas.getContext('2d');
  let placed = [];
  let hovered = null;
  let drawn = null;
  let zooming = false;
  let hidden = false;
  let frameRequest = null;
  let timer = null;

  function draw() {
    frameRequest = null;
    const { x: width, y: height } = map.getSize();
    if (zooming || hidden || !width || !height) return;
    const [pixelsWide, pixelsHigh] = [width, height].map((length) => Math.round(length * devicePixelRatio));
    if (canvas.width !== pixelsWide || canvas.height !== pixelsHigh) {
      Object.assign(canvas, { width: pixelsWide, height: pixelsHigh });
      Object.assign(canvas.style, { width: `${width}px`, height: `${height}px` });
    }
    L.DomUtil.setPosition(canvas, map.containerPointToLayerPoint([0, 0]));
    const view = viewOfMap(map);
    const frame = scene.frame(boundsOf(view, { width, height }, MARGIN), view.zoom, performance.now());
    drawn = { corner: map.getPixelBounds().min, zoom: view.zoom };
    const isNamed = (item) => item.selected || (item.id === hovered?.id && item.kind === hovered.kind);
    placed = paintFrame(pen, frame, { ...drawn, isNamed });

    clearTimeout(timer);
    if (frame.redrawInMs === 0) redraw();
    else if (frame.redrawInMs) timer = setTimeout(redraw, frame.redrawInMs);
  }

  function redraw() {
    frameRequest ??= requestAnimationFrame(draw);
  }

  function hover(item) {
    if (item?.id === hovered?.id) return;
    hovered = item;
    map.getContainer().style.cursor = item ? 'pointer' : '';
    redraw();
  }

  // Leaflet animates a zoom with a CSS transition; the last picture is stretched along with the tiles.
  function stretch({ center, zoom }) {
    zooming = true;
    if (!drawn) return;
    const scale = map.getZoomScale(zoom, drawn.zoom);
    const nextCorner = map.project(center, zoom).subtract(map.getSize().divideBy(2));
    const offset = drawn.corner.multiplyBy(scale).subtract(nextCorner);
    L.DomUtil.setTransform(canvas, map.containerPointToLayerPoint(offset), scale);
  }

  const unsubscribe = scene.subscribe(redraw);
  map.on('move resize viewreset', redraw);
  map.on({
    zoomanim: stretch,
    zoomend: () => {
      zooming = false;
      redraw();
    },
    mousemove: ({ containerPoint, originalEvent }) =>
      originalEvent.buttons || hover(itemAt(placed, containerPoint)),
    mouseout: () => hover(null),
    unload: () => {
      unsubscribe();
      cancelAnimationFrame(frameRequest);
      clearTimeout(timer);
    },
  });
  redraw();

  return {
    itemAt: (point) => itemAt(placed, point),
    setHidden(nowHidden) {
      hidden = nowHidden;
      redraw();
    },
  };
}
