import { buffer } from 'node:stream/consumers';
import { asCopy } from '../../../domain/proofs/customersCopy.js';
import { isFailure } from '../../../domain/proofs/outcomes.js';
import { answers, quantities, scans } from './sections/doorstep.js';
import { deliveryFacts, failureFacts, letterhead, title } from './sections/head.js';
import { costs, hashes, instructions, note, steps, timeline } from './sections/office.js';
import { additions, photos } from './sections/pictures.js';
import { Sheet } from './sheet.js';
import { createTypesetter } from './text/typeset.js';
import { timeFormats } from './times.js';

function officeDetails(sheet, receipt) {
  const parts = [costs, steps, instructions, note].map((section) => () => section(sheet, receipt));
  if (receipt.isCompact) sheet.inTwoColumns(parts);
  else parts.forEach((part) => part());
}

// A section with nothing to say prints nothing.
const SECTIONS = {
  customer: [quantities, answers, scans, photos, additions],
  full: [quantities, answers, scans, officeDetails, photos, additions, timeline, hashes],
};

// The first that keeps a receipt to one page is taken; failing that, the roomiest.
const LAYOUTS = [
  { photosPerRow: 2 },
  { photosPerRow: 3 },
  { photosPerRow: 3, isCompact: true },
  { photosPerRow: 4, isCompact: true },
];

/**
 * The PDF of a `record`, which is a Pod or a failed attempt, as the `full` or the `customer` copy.
 * `files` maps media keys to paths, and lacks any file that is damaged or gone.
 */
export default async function renderReceipt({ record: whole, copy, org, logo, events, files }) {
  const record = asCopy(copy, whole);
  const typeset = await createTypesetter(JSON.stringify([record, org, events]));
  const [kind, identity, facts] = isFailure(record)
    ? ['Failed attempt', `Attempt ${record.attempt}`, failureFacts]
    : ['Proof of delivery', `Proof ${record.id}`, deliveryFacts];
  const info = {
    Title: `${kind}: ${record.task.title}`,
    Author: org.name,
    Creator: 'Driver Dispatch',
    CreationDate: new Date(record.receivedAt ?? record.capturedAt),
  };
  const receipt = {
    record,
    org,
    logo,
    events,
    files,
    kind,
    isFull: copy === 'full',
    times: timeFormats(org.timeZone),
  };

  function compose(layout, trial) {
    const sheet = new Sheet(typeset, { info, trial });
    for (const section of [letterhead, title, facts, ...SECTIONS[copy]])
      section(sheet, { ...receipt, ...layout });
    return sheet;
  }

  const layout = LAYOUTS.find((each) => compose(each, true).pages === 1) ?? LAYOUTS[0];
  return buffer(compose(layout).finish(`${identity}  ·  Task ${record.taskId}`, `Times in ${org.timeZone}`));
}
