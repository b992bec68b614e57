import { csvRows } from './csvRows.js';
import { featureRows, isJson } from './featureRows.js';
import { openText } from './fileText.js';

/**
 * Reads the whole file once before anything is stored, so that a file which cannot be trusted imports nothing.
 * Gives its counts, the first few skipped rows, and `addresses()`, which streams it again.
 */
export async function openAddressFile(path) {
  const file = await openText(path);
  const rows = (await isJson(file)) ? featureRows : csvRows;
  const survey = { usable: 0, skipped: 0, examples: [] };
  for await (const { line, skipped } of rows(file)) {
    survey[skipped ? 'skipped' : 'usable'] += 1;
    if (skipped && survey.examples.length < 10) survey.examples.push(`Line ${line}: ${skipped}`);
  }
  return {
    ...survey,
    encoding: file.encoding,
    async *addresses() {
      for await (const { address } of rows(file)) if (address) yield address;
    },
  };
}
