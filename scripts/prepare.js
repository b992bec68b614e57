// npm runs this after installing a checkout, before packing one, and for an install from a git URL.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { buildWebIfStale } from './build-web.js';
import { installIfMissing } from './install.js';
import { ROOT } from './run.js';

if (process.env.npm_command === 'pack') await installIfMissing(ROOT, buildWebIfStale);
// An install of the server's packages alone has nothing to build with, and the API runs without the app.
if (existsSync(path.join(ROOT, 'node_modules/expo'))) await buildWebIfStale();
