// The browser's barcode reader, which camera.web.js fetches only to scan.
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// Those that phones read.
const FORMATS = [
  ...['ean_13', 'ean_8', 'upc_a', 'upc_e', 'itf', 'code_128', 'code_39', 'code_93', 'codabar'],
  ...['qr_code', 'data_matrix', 'pdf417', 'aztec'],
];

// Left to itself, the library fetches its WebAssembly from a public host.
const load = () => prepareZXingModule({ overrides: { locateFile: () => wasmUrl }, fireImmediately: true });
let loaded;

export async function openReader() {
  loaded ??= await load();
  return new BarcodeDetector({ formats: FORMATS });
}
