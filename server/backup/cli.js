import path from 'node:path';
import { loadConfig } from '../config.js';
import { OperatorError } from '../operatorError.js';

const NAMES_SHOWN = 20;

/** The rest is done and usable, but a script that runs this must still notice. */
function reportLost(names, sentence) {
  if (names.length === 0) return;
  const more = names.length > NAMES_SHOWN ? [`and ${names.length - NAMES_SHOWN} more`] : [];
  throw new OperatorError([sentence, ...names.slice(0, NAMES_SHOWN), ...more].join('\n'));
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
}
