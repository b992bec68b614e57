// `node scripts/test-together.js FILE...` runs node:test files one after another in this one process, each as a suite.
// They then share the loaded server, its compiled code and the index of towns, which cost seconds a process.
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';

for (const file of process.argv.slice(2)) await describe(file, () => import(pathToFileURL(file)));
