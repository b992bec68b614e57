// `npm start` and `npm run demo`: gets a checkout ready, then runs the command named in the arguments.
import { buildWebIfStale } from './build-web.js';
import { installIfMissing } from './install.js';
import { ROOT } from './run.js';

try {
  await installIfMissing(ROOT, buildWebIfStale);
  await buildWebIfStale();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
await import('../server/cli.js');
