// Forked by the phone's upgrade test, because Jest cannot load the server itself.
import { upgradeFrom } from './stored.js';

const { url, record, stop } = await upgradeFrom(process.argv[2], 'SQLite');
process.once('disconnect', stop);
process.send({ url, record });
