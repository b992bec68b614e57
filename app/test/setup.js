import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PhoneWebSocket, radio } from './radio';

// Each file in doubles/ stands for the package that it is named after, and may export `resetDouble()`.
const loadedDoubles = new Set();
for (const file of readdirSync(path.join(__dirname, 'doubles'))) {
  jest.doMock(path.basename(file, '.js').replace('+', '/'), () => {
    const double = require(`./doubles/${file}`);
    loadedDoubles.add(double);
    return double;
  });
}

// React records a stack for every element, and Jest would make each 100 frames deep.
Error.stackTraceLimit = 10;

globalThis.WebSocket = PhoneWebSocket;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

beforeEach(() => {
  radio.reset();
  loadedDoubles.forEach((double) => double.resetDouble?.());
});
