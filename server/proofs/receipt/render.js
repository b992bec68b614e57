import { buffer } from 'node:stream/consumers';
import { formatMoney, hasOneCurrency, totalCost } from '../../../domain/money.js';
import { FLAG_LABELS } from '../../../domain/proofs/flags.js';
import {
  changedAfterSigning,
  describeDifference,
  shareDelivered,
} from '../../../domain/proofs/quantities.js';
import { REVIEW_REASON_LABELS, STATE_LABELS } from '../../../domain/proofs/review.js';
import { describeDistance, describePlace } from '../../../domain/proofs/wording.js';
import { describeEvent } from '../../../domain/tasks/events.js';
import { lateByMs } from '../../../domain/tracking/punctuality.js';
import { describePunctuality } from '../../../domain/tracking/wording.js';
import { vehicleName } from '../../../domain/fleet/vehicles.js';
import { COLOURS, GUTTER, line, MARGIN, Sheet, warning } from './sheet.js';
import { timeFormats } from './times.js';

// By the proof's state or, once it is accepted, by how much arrived.
const STAMPS = {
  review: [STATE_LABELS.review, COLOURS.warning],
  set_aside: [STATE_LABELS.set_aside, COLOURS.bad],
  all: ['Delivered', COLOURS.good],
  part: ['Part delivered', COLOURS.warning],
  none: ['Nothing delivered', COLOURS.bad],
};
const STAMP_WIDTH = 116;
const PHOTO_HEIGHT = { landscape: 182, portrait: 280 };
const SIGNATURE_HEIGHT = 84;
const TIME_COLUMN = { title: 'Time', width: 172 };

const fact = (label, ...lines) => ({ cell: [line(label.toUpperCase(), 'label'), ...lines] });

function framedPicture(sheet, file, height, background) {
  return {
    height,
    draw(x, y, width, rowHeight) {
      const { doc } = sheet;
      doc.rect(x, y, width, rowHeight).fill(background);
      if (file) doc.image(file, x, y, { fit: [width, rowHeight], align: 'center', valign: 'center' });
      else
        sheet.draw(
          [warning('This file is missing or damaged on the server')],
          x,
          y + rowHeight / 2,
          width,
          'center',
        );
      doc.rect(x, y, width, rowHeight).lineWidth(0.6).stroke(COLOURS.rule);
    },
  };
}

function banner(sheet, { org }) {
  const { doc, width } = sheet;
  const name = [line(org.name, 'title', { colour: '#FFF' })];
  const height = sheet.heightOf(name, width - 150) + 56;
  doc.rect(0, 0, doc.page.width, height).fill(COLOURS.navy);
  doc.rect(0, height, doc.page.width, 3).fill(COLOURS.amber);
  sheet.draw(name, MARGIN, 31, width - 150);
  sheet.draw([line('PROOF OF DELIVERY', 'heading', { colour: COLOURS.amber })], MARGIN, 36, width, 'right');
  sheet.y = height + 26;
}

function timekeeping({ pod, events, times }) {
  const ofAttempt = events.filter(({ attempt }) => attempt === pod.attempt);
  const arrival = ofAttempt.find(({ type }) => type === 'arrived');
  // This event has the capture's time as the board has it: not before the start, nor in the future.
  const completion = ofAttempt.find(({ type, actorId }) => type === 'completed' && actorId === pod.driverId);
  const lateMs = lateByMs({
    ...pod.task,
    arrivedAt: arrival?.at,
    status: 'completed',
    finishedAt: completion?.at ?? pod.capturedAt,
  });
  const basis = arrival
    ? `Arrived ${times.moment(arrival.at)}`
    : 'No arrival on record: judged by the capture';
  return [line(describePunctuality(lateMs), 'strong'), line(basis, 'small')];
}

function summary(sheet, { pod, events, times }) {
  const { doc, width } = sheet;
  const { task, vehicle } = pod;
  const [state, colour] = STAMPS[pod.state === 'accepted' ? shareDelivered(pod.delivered) : pod.state];
  doc
    .roundedRect(MARGIN + width - STAMP_WIDTH, sheet.y, STAMP_WIDTH, 21, 10.5)
    .lineWidth(1)
    .stroke(colour);
  sheet.draw(
    [line(state, 'strong', { colour })],
    MARGIN + width - STAMP_WIDTH,
    sheet.y + 5,
    STAMP_WIDTH,
    'center',
  );

  const decision =
    pod.reviewedAt && `${STATE_LABELS[pod.state]} by ${pod.reviewedByName}, ${times.moment(pod.reviewedAt)}.`;
  const heading = [
    line(task.title, 'title'),
    warning(pod.flags.map((flag) => FLAG_LABELS[flag]).join('  ·  ')),
    pod.reviewReason &&
      line(`Held for review. ${REVIEW_REASON_LABELS[pod.reviewReason]}. ${decision ?? ''}`, 'small'),
  ];
  sheet.y = sheet.draw(heading, MARGIN, sheet.y, width - STAMP_WIDTH - GUTTER) + 14;

  const facts = [
    fact(
      'Customer',
      line(task.customerName, 'strong'),
      line(task.address),
      line(task.customerPhone, 'small'),
    ),
    fact('Driver', line(pod.driverName, 'strong'), vehicle && line(vehicleName(vehicle))),
    fact(
      'Captured',
      line(times.moment(pod.capturedAt)),
      line(`Received ${times.moment(pod.receivedAt)}`, 'small'),
    ),
    fact('Place of capture', line(describePlace(pod)), line(describeDistance(pod.distanceM), 'small')),
    fact(
      'Time window',
      line(times.span(task.windowStart, task.windowEnd)),
      ...timekeeping({ pod, events, times }),
    ),
    fact('Task', line(pod.taskId)),
  ];
  sheet.grid(facts, 2, 10);
}

function quantities(sheet, { pod }) {
  sheet.section('Goods');
  const count = (title) => ({ title, width: 72, align: 'right' });
  sheet.table(
    [{ title: 'SKU', width: 96 }, { title: 'Description' }, count('Expected'), count('Delivered')],
    pod.delivered.map((goods) => {
      const { sku, description, expectedQty, deliveredQty, signedQty, reason } = goods;
      const difference = deliveredQty === expectedQty ? null : describeDifference(deliveredQty - expectedQty);
      return [
        [line(sku)],
        [
          line(description),
          warning(reason),
          warning(changedAfterSigning(goods) ? `Signed for ${signedQty}; changed after signing` : null),
        ],
        [line(expectedQty)],
        [line(deliveredQty, 'strong'), warning(difference)],
      ];
    }),
  );
}

function costs(sheet, { pod }) {
  sheet.section('Costs');
  const rows = pod.costs.map((cost) => [
    [line(cost.label), line(cost.addedByName && `Added by ${cost.addedByName}`, 'small')],
    [line(formatMoney(cost))],
  ]);
  if (rows.length > 1 && hasOneCurrency(pod.costs)) {
    rows.push([[line('Total', 'strong')], [line(formatMoney(totalCost(pod.costs)), 'strong')]]);
  }
  sheet.table([{}, { width: 144, align: 'right' }], rows);
}

function signature(sheet, { pod, files, times }) {
  if (!pod.signatureKey && !pod.signerName) return;
  sheet.section('Received by');
  const signed = pod.signatureKey
    ? pod.signedAt && `Signed ${times.moment(pod.signedAt)}`
    : 'No signature on record';
  const picture = pod.signatureKey && framedPicture(sheet, files[pod.signatureKey], SIGNATURE_HEIGHT, '#FFF');
  sheet.grid([{ picture, cell: [line(pod.signerName, 'strong'), line(signed, 'small')] }], 2, 0);
}

function steps(sheet, { pod, times }) {
  sheet.section('Steps');
  sheet.table(
    [{ width: 22 }, {}, { width: TIME_COLUMN.width, align: 'right' }],
    pod.steps.map(({ text, done, doneAt }) => [
      [done ? line('✓', 'strong', { colour: COLOURS.good }) : line('–')],
      [line(text)],
      [done ? line(doneAt && times.moment(doneAt), 'small') : warning('Not ticked')],
    ]),
  );
}

function notes(sheet, { pod }) {
  for (const [heading, text] of [
    ['Instructions', pod.task.instructions],
    ['Driver’s note', pod.note],
  ]) {
    if (!text) continue;
    sheet.section(heading);
    sheet.paragraph(text);
  }
}

function photos(sheet, { pod, files, times }) {
  sheet.section('Photos');
  const items = pod.photos.map((photo, index) => ({
    picture: framedPicture(
      sheet,
      files[photo.key],
      PHOTO_HEIGHT[photo.height > photo.width ? 'portrait' : 'landscape'],
      COLOURS.panel,
    ),
    cell: [
      line([`Photo ${index + 1}`, photo.caption].filter(Boolean).join(' · '), 'strong'),
      line(times.moment(photo.takenAt), 'small'),
      line(describePlace(photo), 'small'),
      warning(photo.quality && `Kept after a warning that it is ${photo.quality}`),
    ],
  }));
  sheet.grid(items, 2, 12);
}

function additions(sheet, { pod, files, times }) {
  pod.additions.forEach(({ note, photoKey, at, receivedAt }, index) => {
    sheet.section(`Addition ${index + 1}`);
    const picture = photoKey && framedPicture(sheet, files[photoKey], PHOTO_HEIGHT.landscape, COLOURS.panel);
    const cell = [
      line(`Added ${times.moment(at)}`, 'small'),
      line(`Received ${times.moment(receivedAt)}`, 'small'),
    ];
    sheet.grid([{ picture, cell }], 2, 0);
    sheet.y += 3;
    if (note) sheet.paragraph(note);
  });
}

function timeline(sheet, { events, times }) {
  sheet.section('Timeline');
  sheet.table(
    [TIME_COLUMN, { title: 'Event' }, { title: 'By', width: 130 }],
    events.map((event) => [
      [line(times.moment(event.at))],
      [line(describeEvent(event)), line(event.note, 'small')],
      [line(event.actorName)],
    ]),
  );
}

function hashes(sheet, { pod }) {
  sheet.section('File fingerprints');
  const named = [
    ...pod.photos.map(({ sha256 }, index) => [`Photo ${index + 1}`, sha256]),
    ['Signature', pod.signatureSha256],
    ...pod.additions.map(({ sha256 }, index) => [`Addition ${index + 1}`, sha256]),
  ];
  sheet.table(
    [{ title: 'File', width: TIME_COLUMN.width }, { title: 'SHA-256 of the stored file' }],
    named
      .filter(([, sha256]) => sha256)
      .map(([name, sha256]) => [[line(name, 'small')], [line(sha256, 'hash')]]),
  );
}

const SECTIONS = [
  banner,
  summary,
  quantities,
  costs,
  signature,
  steps,
  notes,
  photos,
  additions,
  timeline,
  hashes,
];

/** The PDF of one proof. `files` maps media keys to paths, and lacks any file that is damaged or gone. */
export default function renderReceipt({ pod, org, events, files }) {
  const sheet = new Sheet({
    Title: `Proof of delivery: ${pod.task.title}`,
    Author: org.name,
    Creator: 'Driver Dispatch',
    CreationDate: new Date(pod.receivedAt),
  });
  const receipt = { pod, org, events, files, times: timeFormats(org.timeZone) };
  for (const section of SECTIONS) section(sheet, receipt);
  return buffer(sheet.finish(`Proof ${pod.id}  ·  Times in ${org.timeZone}`));
}
