import { rmSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../../operatorError.js';
import { createAddressCollector } from './addressCollector.js';
import { STEPS } from './steps.js';

const [file, folder] = process.argv.slice(2);

async function runSteps() {
  const scratch = path.join(folder, 'scratch');
  await mkdir(scratch);
  const found = {};
  const addressCollector = createAddressCollector({ scratch });
  const context = { file, folder, scratch, found, addressCollector, addresses: addressCollector.list };
  const total = STEPS.reduce((sum, { share }) => sum + share, 0);
  let done = 0;
  for (const { label, share, run } of STEPS) {
    let reported;
    const progress = (fraction) => {
      const percent = Math.floor((100 * (done + share * fraction)) / total);
      if (percent !== reported) process.send({ progress: { step: label, fraction: percent / 100 } });
      reported = percent;
    };
    progress(0);
    Object.assign(found, await run({ ...context, progress }));
    done += share;
  }
  addressCollector.close();
  await rm(scratch, { recursive: true });
  return found;
}

/** The parent has gone, and nobody will use the map. */
function giveUp() {
  rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
  process.exit(1);
}

process.on('disconnect', giveUp).on('error', giveUp);
const outcome = await runSteps().then(
  (found) => ({ found }),
  (error) =>
    error instanceof OperatorError
      ? { refusal: error.message }
      : { failure: { message: error.message, code: error.code, stack: error.stack } },
);
process.send(outcome, () => process.exit());
