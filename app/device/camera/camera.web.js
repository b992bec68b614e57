import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { canvasToBlob, drawOnCanvas } from './canvas';
import { fitWithin, PHOTO_LONG_SIDE } from './photoSize';

// expo-camera's browser view cannot ask for a size, and so shoots 640 by 480.
const LARGEST = { width: { ideal: 4096 }, height: { ideal: 3072 } };
const FOR_SCANNING = { width: { ideal: 1280 }, height: { ideal: 960 } };
// Between two readings, so that the page stays quick to the touch.
const READER_REST_MS = 40;
const ZOOM_LEVELS = [1, 2, 4];
const PROBLEMS = { NotAllowedError: 'denied', SecurityError: 'denied', NotFoundError: 'missing' };

export const READS_ONE_CODE_AT_A_TIME = false;

// A page cannot open the browser's settings.
export const openCameraSettings = null;

export function onCameraChance(callback) {
  const stop = new AbortController();
  const options = { signal: stop.signal };
  document.addEventListener('visibilitychange', () => document.hidden || callback(), options);
  navigator.mediaDevices?.addEventListener('devicechange', callback, options);
  navigator.permissions?.query({ name: 'camera' }).then(
    (permission) => permission.addEventListener('change', callback, options),
    () => {}, // Older Firefox does not know this permission; the other two events remain.
  );
  return () => stop.abort();
}

async function featuresOf(track) {
  const { torch, zoom } = track.getCapabilities?.() ?? {};
  const cameras = (await navigator.mediaDevices.enumerateDevices()).filter((d) => d.kind === 'videoinput');
  return { flash: false, torch: Boolean(torch), zoom: Boolean(zoom), flip: cameras.length > 1 };
}

/** The part of the picture that shows when it covers its box: a code that the driver cannot see must not count. */
function visiblePart(video, context) {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const scale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  const [width, height] = [clientWidth / scale, clientHeight / scale].map(Math.ceil);
  Object.assign(context.canvas, { width, height });
  context.drawImage(video, (width - videoWidth) >> 1, (height - videoHeight) >> 1);
  return context.getImageData(0, 0, width, height);
}

async function readCodes(video, signal, onCode) {
  const reader = await (await import('./barcodeReader')).openReader();
  const context = document.createElement('canvas').getContext('2d', { willReadFrequently: true });
  while (!signal.aborted) {
    if (video.readyState >= video.HAVE_CURRENT_DATA && video.clientHeight > 0) {
      const codes = await reader.detect(visiblePart(video, context));
      if (!signal.aborted) codes.forEach(({ rawValue }) => onCode(rawValue));
    }
    await new Promise((resolve) => setTimeout(resolve, READER_REST_MS));
  }
}

export function Viewfinder({ ref, facing, torch, zoomLevel, onReady, onProblem, onCode }) {
  const video = useRef(null);
  const [track, setTrack] = useState(null);
  const report = useEffectEvent(onProblem);
  const hear = useEffectEvent((code) => onCode(code));
  const scanning = Boolean(onCode);

  useEffect(() => {
    if (!window.isSecureContext) return void report('insecure');
    let wanted = true;
    const size = scanning ? FOR_SCANNING : LARGEST;
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { ...size, facingMode: facing === 'front' ? 'user' : 'environment' } })
      .then((stream) => {
        const [opened] = stream.getVideoTracks();
        opened.onended = () => report('busy');
        if (wanted) video.current.srcObject = stream;
        setTrack(opened);
        return opened;
      })
      .catch((error) => void (wanted && report(PROBLEMS[error.name] ?? 'busy')));
    return () => {
      wanted = false;
      opening.then((opened) => opened?.stop());
    };
  }, [facing, scanning]);

  useEffect(() => {
    if (!scanning) return undefined;
    const reading = new AbortController();
    const { signal } = reading;
    readCodes(video.current, signal, (code) => hear(code)).catch(() => signal.aborted || report('reader'));
    return () => reading.abort();
  }, [scanning]);

  useEffect(() => {
    const able = track?.getCapabilities?.() ?? {};
    const advanced = [
      able.torch && { torch },
      able.zoom && { zoom: Math.min(able.zoom.min * ZOOM_LEVELS[zoomLevel], able.zoom.max) },
    ].filter(Boolean);
    if (advanced.length > 0) track.applyConstraints({ advanced });
  }, [track, torch, zoomLevel]);

  useImperativeHandle(ref, () => ({
    shoot() {
      const { videoWidth: width, videoHeight: height } = video.current;
      // Scaling the frame as it is drawn is quicker than encoding all of it.
      const size = fitWithin({ width, height }, PHOTO_LONG_SIDE);
      return canvasToBlob(drawOnCanvas(video.current, size), 'image/jpeg', 0.95);
    },
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onLoadedData={async () => onReady(await featuresOf(video.current.srcObject.getVideoTracks()[0]))}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: scanning ? 'cover' : 'contain',
      }}
    />
  );
}
