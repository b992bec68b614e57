import { asCopy } from '../../../domain/proofs/customersCopy.js';
import { outcomeFileName } from '../../../domain/proofs/fileNames.js';
import { foldText } from '../../../domain/text.js';
import { toCsv } from '../../exports/csv.js';
import { createFileStore } from '../../media/files.js';
import { recordsOf } from '../outcomes/queries.js';
import { picturesOf } from '../receipt/receipts.js';
import { timeFormats } from '../receipt/times.js';
import { indexHeadings, indexRow } from './indexRows.js';

const EXTENSIONS = { jpeg: 'jpg', png: 'png' };

/** Numbers a name that is taken. To Windows and macOS, case or the spelling of an accent makes no other name. */
function createNumbering() {
  const uses = new Map();
  return (name) => {
    const use = (uses.get(foldText(name)) ?? 0) + 1;
    uses.set(foldText(name), use);
    return use === 1 ? name : `${name} (${use})`;
  };
}

/** The files of a ZIP of the `chosen` outcomes, each made when it is asked for. */
export async function* exportedFiles(app, { org, chosen, copy }, caller) {
  const store = createFileStore(app.config.dataDir);
  const times = timeFormats(org.timeZone);
  const numbered = createNumbering();
  const index = [await toCsv([indexHeadings(copy)])];

  for await (const records of recordsOf(app.db, org.id, chosen)) {
    for (const record of records) {
      const folder = numbered(outcomeFileName(record, org.timeZone));
      const file = (name, bytes, time = record.capturedAt) => ({
        name: `${folder}/${name}`,
        bytes,
        date: times.onTheClock(time),
      });
      const missing = [];
      // Pictures first, so that the download begins while the receipts' thread starts.
      for (const { name: stem, upload, addedAt } of await picturesOf(app.db, asCopy(copy, record))) {
        const [name, bytes] = [`${stem}.${EXTENSIONS[upload.format]}`, await store.read(upload)];
        if (bytes) yield file(name, bytes, addedAt);
        else missing.push(name);
      }
      yield file('receipt.pdf', await app.receiptOf(record, { orgId: org.id, copy }, caller));
      index.push(await toCsv([indexRow(copy, record, { folder, times, missing })], { continued: true }));
    }
  }
  yield { name: 'index.csv', bytes: Buffer.from(index.join('')), date: times.onTheClock(app.clock.now()) };
}
