// `npm test [-- NAME...]`: installs what is missing, then runs every test, or the parts and files named.
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { buildWebIfStale } from './build-web.js';
import { installForTests } from './install.js';
import { PARTS, PARTS_AT_ONCE } from './test-parts.js';

const PART_NAMES = PARTS.map(({ name }) => name);
const USAGE = `Usage: npm test [-- NAME...]
A NAME is a part (${PART_NAMES.join(', ')}), or a piece of the paths of test files.`;

function choose(names) {
  const pieces = names.filter((name) => !PART_NAMES.includes(name)).map(path.normalize);
  return PARTS.flatMap((part) => {
    if (names.includes(part.name)) return part;
    const files = part.files?.filter((file) => pieces.some((piece) => file.includes(piece)));
    return files?.length > 0 ? { ...part, files } : [];
  });
}

function quit(message, code) {
  console.error(message);
  process.exit(code);
}

const names = process.argv.length > 2 ? process.argv.slice(2) : PART_NAMES;
if (names.includes('--help')) quit(USAGE, 0);
const unknown = names.find((name) => choose([name]).length === 0);
if (unknown) quit(`No part or test file matches “${unknown}”.\n${USAGE}`, 2);

const parts = choose(names).map((part) => ({ ...part, output: new PassThrough() }));
const meanwhile = parts.some(({ name }) => name === 'browser') ? buildWebIfStale : undefined;
await installForTests(meanwhile).catch(({ message }) => quit(message, 1));

const waiting = parts.values();

async function runWaitingParts() {
  for (const part of waiting) {
    const began = Date.now();
    const outcome = await part.run(part.output, part.files).then(
      () => 'passed',
      (error) => `FAILED: ${error.message}`,
    );
    if (outcome !== 'passed') process.exitCode = 1;
    part.result = `${part.name}: ${outcome} (${Math.round((Date.now() - began) / 1000)} s)`;
    part.output.end();
  }
}

for (let count = 0; count < PARTS_AT_ONCE; count += 1) runWaitingParts();
// Parts run side by side, and print one after another.
for (const { name, output } of parts) {
  console.log(`\n== ${name} ==`);
  for await (const bytes of output) process.stdout.write(bytes);
}
console.log(`\n${parts.map(({ result }) => result).join('\n')}`);
