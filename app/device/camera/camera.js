import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { AppState, Linking, Platform, StyleSheet } from 'react-native';

const OPEN_DEADLINE_MS = 10_000;
// expo-camera's 0 to 1 is a share of the greatest zoom on Android, and its exponent on iOS.
const ZOOM_LEVELS = Platform.OS === 'ios' ? [0, 0.14, 0.28] : [0, 0.25, 0.5];
// Android otherwise decodes every shot at the sensor's full size. It takes the nearest size at or below this,
// which leaves room above a proof's 1600 pixels. iOS knows only its own presets.
const PICTURE_SIZE = Platform.select({ android: '2560x1920' });
const FEATURES = { flash: true, torch: true, zoom: true, flip: true };
const SCANNING = {
  barcodeTypes: [
    ...['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39', 'code93', 'codabar'],
    ...['qr', 'datamatrix', 'pdf417', 'aztec'],
  ],
};

// On Android expo-camera passes on only the first code of each frame.
export const READS_ONE_CODE_AT_A_TIME = Platform.OS === 'android';

export const openCameraSettings = () => Linking.openSettings();

/** Calls back when a camera that could not be used is worth another try. It never prompts. */
export function onCameraChance(callback) {
  const subscription = AppState.addEventListener('change', async (state) => {
    if (state === 'active' && (await Camera.getCameraPermissionsAsync()).granted) callback();
  });
  return () => subscription.remove();
}

/**
 * The live picture, filling its parent. It reports `onReady(features)` or `onProblem(kind)`.
 * The ref's `shoot()` gives a picture for `keepFile`, one at a time. `onCode(text)` hears every reading of a barcode.
 */
export function Viewfinder({ ref, facing, flash, torch, zoomLevel, onReady, onProblem, onCode }) {
  const camera = useRef(null);
  const [stage, setStage] = useState('asking');
  const report = useEffectEvent(onProblem);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(({ granted }) =>
      granted ? setStage('opening') : report('denied'),
    );
  }, []);

  // Android reports nothing while another app holds the camera.
  useEffect(() => {
    if (stage !== 'opening') return undefined;
    const deadline = setTimeout(() => report('busy'), OPEN_DEADLINE_MS);
    return () => clearTimeout(deadline);
  }, [stage]);

  useImperativeHandle(ref, () => ({
    // Neither `skipProcessing` nor `exif`: both leave the pixels unrotated.
    shoot: async () => (await camera.current.takePictureAsync({ quality: 0.9 })).uri,
  }));

  if (stage === 'asking') return null;
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing={facing}
      pictureSize={PICTURE_SIZE}
      flash={flash}
      enableTorch={torch}
      zoom={ZOOM_LEVELS[zoomLevel]}
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={onCode && SCANNING}
      // Android's `data` is tidied for display, and `raw` is what the code holds.
      onBarcodeScanned={onCode && (({ raw, data }) => onCode(raw ?? data))}
      onCameraReady={() => {
        setStage('open');
        onReady(FEATURES);
      }}
      onMountError={() => onProblem('busy')}
    />
  );
}
