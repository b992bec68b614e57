import { useImperativeHandle, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';
import { captureRef } from 'react-native-view-shot';
import { keepFile } from '../files/files';
import { PEN, strokesForPad, strokesFromPad } from './ink';

const EXPORT_DEADLINE_MS = 8000;
const BARE_PAD = `.m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none; bottom: 0; }
  .m-signature-pad--footer { display: none; }`;

/** Fills its parent, which is `width` wide. The ref has `clear()`, and `store()` for a PNG on white. */
export default function SignaturePad({ ref, width, strokes, onChange }) {
  const pad = useRef(null);
  const paper = useRef(null);
  const pendingExport = useRef(null);
  const drewByHand = useRef(false);
  const [ink, setInk] = useState(null);

  // The pad's PNG is transparent, and view-shot cannot capture a WebView: lay the PNG on white, and capture that.
  async function store() {
    let deadline;
    try {
      await new Promise((resolve, reject) => {
        const fail = () => reject(new Error('The signature pad gave no picture.'));
        pendingExport.current = { resolve, fail };
        deadline = setTimeout(fail, EXPORT_DEADLINE_MS);
        pad.current.readSignature();
      });
      // Rendering the layer works even when the pad has scrolled out of sight.
      const path = await captureRef(paper, { format: 'png', useRenderInContext: true });
      // iOS gives a bare path, Android a URI.
      return await keepFile(path.startsWith('/') ? `file://${path}` : path, 'png');
    } finally {
      clearTimeout(deadline);
      setInk(null);
    }
  }

  useImperativeHandle(ref, () => ({ clear: () => pad.current.clearSignature(), store }));

  function finishStroke() {
    drewByHand.current = true;
    pad.current.getData();
  }

  // The pad also echoes whatever `fromData` gives it.
  function receiveStrokes(json) {
    if (drewByHand.current) onChange(strokesFromPad(JSON.parse(json), width));
  }

  function redraw() {
    drewByHand.current = false;
    pad.current.fromData(strokesForPad(strokes, width));
  }

  return (
    <>
      <SignatureCanvas
        key={width}
        ref={pad}
        {...PEN}
        webStyle={BARE_PAD}
        nestedScrollEnabled
        onLoadEnd={redraw}
        onEnd={finishStroke}
        onGetData={receiveStrokes}
        onOK={setInk}
        onEmpty={() => pendingExport.current.fail()}
      />
      {ink && (
        <View ref={paper} collapsable={false} style={styles.paper}>
          <Image
            testID="signature-ink"
            source={{ uri: ink }}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
            onLoad={() => pendingExport.current.resolve()}
            onError={() => pendingExport.current.fail()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paper: { position: 'absolute', inset: 0, backgroundColor: '#fff' },
});
