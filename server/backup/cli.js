import path from 'node:path';
import { loadConfig } from '../config.js';
import { OperatorError } from '../operatorError.js';

const NAMES_SHOWN = 20;
const PROGRESS_EVERY_MS = 2000;

/** The rest is done and usable, but a script that runs this must still notice. */
function reportLost(names, sentence) {
  if (names.length === 0) return;
  const more = names.length > NAMES_SHOWN ? [`and ${names.length - NAMES_SHOWN} more`] : [];
  throw new OperatorError([sentence, ...names.slice(0, NAMES_SHOWN), ...more].join('\n'));
}

function printProgress() {
  let printedAt = performance.now();
  function step(line) {
    printedAt = performance.now();
    console.log(line);
  }
  return { step, during: (line) => performance.now() - printedAt > PROGRESS_EVERY_MS && step(line) };
}

export default function addCommands(program) {
  program
    .command('backup')
    .description('copy the database and the media, consistently, while the server runs')
    .argument('<dir>', 'a new or empty folder')
    .action(async (dir) => {
      const config = loadConfig();
      const { backUp } = await import('./backUp.js');
      const { copied, lost } = await backUp(config, path.resolve(dir));
      console.log(`Backed up the database and ${copied} media files to ${dir}.`);
      reportLost(lost, `The backup lacks these files, which are missing or damaged in ${config.dataDir}:`);
    });

  program
    .command('restore')
    .description('restore a backup into an empty DATA_DIR and, with DATABASE_URL, an empty database')
    .argument('<dir>', 'a folder that backup made')
    .action(async (dir) => {
      const config = loadConfig();
      const { restore } = await import('./restore.js');
      const { copied, lost } = await restore(config, path.resolve(dir));
      console.log(`Restored the database and ${copied} media files.`);
      reportLost(lost, 'These files are missing or damaged in the backup, and were left out:');
    });

  program
    .command('copy-database')
    .description('copy the SQLite database in DATA_DIR into the empty PostgreSQL database at DATABASE_URL')
    .action(async () => {
      const config = loadConfig();
      const { copyDatabase } = await import('./copyDatabase.js');
      const { tables, rows } = await copyDatabase(config, printProgress());
      console.log(`Copied and verified ${rows} rows in ${tables} tables.`);
      console.log('Start the server with this DATABASE_URL and the same DATA_DIR, which keeps the media.');
    });
}
