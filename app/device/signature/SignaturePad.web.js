import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import Pad from 'signature_pad';
import { keepFile } from '../files/files';
import { canvasToBlob } from '../camera/canvas';
import { PAD_ASPECT_RATIO, PEN, strokesForPad, strokesFromPad } from './ink';

const PIXEL_RATIO = 2;

export default function SignaturePad({ ref, width, strokes, onChange }) {
  const canvas = useRef(null);
  const pad = useRef(null);
  const report = useEffectEvent(() => onChange(strokesFromPad(pad.current.toData(), width)));

  useEffect(() => {
    pad.current = new Pad(canvas.current, { ...PEN, backgroundColor: '#fff' });
    pad.current.addEventListener('endStroke', () => report());
    return () => pad.current.off();
  }, []);

  useEffect(() => {
    canvas.current.width = width * PIXEL_RATIO;
    canvas.current.height = (width / PAD_ASPECT_RATIO) * PIXEL_RATIO;
    canvas.current.getContext('2d').scale(PIXEL_RATIO, PIXEL_RATIO);
    pad.current.fromData(strokesForPad(strokes, width));
  }, [strokes, width]);

  useImperativeHandle(ref, () => ({
    clear: () => pad.current.clear(),
    store: async () => keepFile(await canvasToBlob(canvas.current, 'image/png'), 'png'),
  }));

  return <canvas ref={canvas} style={{ width: '100%', height: '100%' }} />;
}
