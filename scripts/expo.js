import { createRequire } from 'node:module';
import path from 'node:path';
import { ROOMY_HEAP, ROOT, run } from './run.js';

const APP = path.join(ROOT, 'app');

export const expo = (args, { env, output } = {}) =>
  run(process.execPath, [createRequire(`${APP}/`).resolve('expo/bin/cli'), ...args], {
    cwd: APP,
    env: { ...ROOMY_HEAP, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    output,
  });
