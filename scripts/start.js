// `npm start` and `npm run demo`: gets a checkout ready, then runs the command named in the arguments.
import { installIfMissing } from './install.js';

try {
  await installIfMissing();
  await import('./build-web.js');
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
await import('../server/cli.js');
