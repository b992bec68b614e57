// The top of the first page: whose receipt it is, what happened, to whom, when and where.
import { ERASED } from '../../../../domain/erasing/blanks.js';
import { vehicleName } from '../../../../domain/fleet/vehicles.js';
import { FLAG_LABELS } from '../../../../domain/proofs/flags.js';
import { isFailure, RESULT_LABELS, resultOf } from '../../../../domain/proofs/outcomes.js';
import { REVIEW_REASON_LABELS, STATE_LABELS } from '../../../../domain/proofs/review.js';
import { describeDistance, describePlace } from '../../../../domain/proofs/wording.js';
import { FAIL_REASONS } from '../../../../domain/tasks/reasons.js';
import { lateByMs } from '../../../../domain/tracking/punctuality.js';
import { describePunctuality } from '../../../../domain/tracking/wording.js';
import { COLOURS, GUTTER, label, line, MARGIN, warning } from '../sheet.js';
import { isolated } from '../text/typeset.js';
import { framedPicture } from './pictures.js';

const TOP = 26;
const LOGO = { width: 130, height: 40 };
const KIND_WIDTH = 130;
const STAMP = { width: 116, height: 21 };
const STAMP_COLOURS = { all: COLOURS.good, part: COLOURS.warning, review: COLOURS.warning };
const SIGNATURE_HEIGHT = 48;

const fact = (name, ...lines) => ({ cell: [label(name), ...lines] });

// On white, as a logo is drawn to be.
export function letterhead(sheet, { org, logo, kind, isFull }) {
  const { doc, width } = sheet;
  const logoWidth = logo ? Math.min(LOGO.width, (LOGO.height * logo.width) / logo.height) : 0;
  const indent = logo ? logoWidth + GUTTER : 0;
  const firm = [line(org.name, 'title', { colour: COLOURS.navy }), line(org.contactLine, 'small')];
  const firmWidth = width - indent - KIND_WIDTH;
  const firmHeight = sheet.heightOf(firm, firmWidth);
  const height = Math.max(LOGO.height, firmHeight);

  doc.rect(0, 0, doc.page.width, 12).fill(COLOURS.navy);
  if (logo) sheet.image(logo.file, MARGIN, TOP + (height - LOGO.height) / 2, logoWidth, LOGO.height);
  sheet.draw(firm, MARGIN + indent, TOP + (height - firmHeight) / 2, firmWidth);
  const what = [
    line(kind.toUpperCase(), 'heading'),
    line(isFull ? 'Full record' : 'Customer’s copy', 'small'),
  ];
  sheet.draw(what, MARGIN, TOP + (height - sheet.heightOf(what, width)) / 2, width, 'right');
  doc.rect(MARGIN, TOP + height + 7, width, 2).fill(COLOURS.amber);
  sheet.y = TOP + height + 20;
}

function officeRemarks({ record, times }) {
  const { flags, state, reviewReason, reviewedAt, reviewedByName, paper } = record;
  const decision =
    reviewedAt && `${STATE_LABELS[state]} by ${isolated(reviewedByName)}, ${times.moment(reviewedAt)}.`;
  return [
    paper && line(`Entered by ${isolated(paper.enteredByName)}. Reason: ${isolated(paper.reason)}`, 'small'),
    warning(flags.flatMap((flag) => (flag === 'office_entry' ? [] : FLAG_LABELS[flag])).join('  ·  ')),
    reviewReason &&
      line(`Held for review. ${REVIEW_REASON_LABELS[reviewReason]}. ${decision ?? ''}`, 'small'),
  ];
}

export function title(sheet, receipt) {
  const { record, times, isFull } = receipt;
  const { task } = record;
  const stampX = MARGIN + sheet.width - STAMP.width;
  const colour = STAMP_COLOURS[resultOf(record)] ?? COLOURS.bad;
  sheet.doc
    .roundedRect(stampX, sheet.y, STAMP.width, STAMP.height, STAMP.height / 2)
    .lineWidth(1)
    .stroke(colour);
  sheet.draw(
    [line(RESULT_LABELS[resultOf(record)], 'strong', { colour })],
    stampX,
    sheet.y + 4.3,
    STAMP.width,
    'center',
  );

  const heading = [
    line(task.title, 'title'),
    line(task.reference && `Reference ${isolated(task.reference)}`, 'strong'),
    task.erasedAt &&
      line(
        `The customer’s details, photos and signature were erased ${times.moment(task.erasedAt)}`,
        'strong',
      ),
    record.paper &&
      line(`${FLAG_LABELS.office_entry} from a paper note, ${times.moment(record.receivedAt)}`, 'strong'),
    ...(isFull ? officeRemarks(receipt) : []),
  ];
  sheet.y = sheet.draw(heading, MARGIN, sheet.y, sheet.width - STAMP.width - GUTTER) + 10;
}

function timekeeping({ record, events, times }) {
  const status = isFailure(record) ? 'failed' : 'completed';
  const ofAttempt = events.filter(({ attempt }) => attempt === record.attempt);
  const arrival = ofAttempt.find(({ type }) => type === 'arrived');
  // This event has the capture's time as the board has it: not before the start, nor in the future.
  const finish = ofAttempt.find(
    ({ type, actorId }) => type === status && actorId === (record.paper?.enteredBy ?? record.driverId),
  );
  const lateMs = lateByMs({
    ...record.task,
    arrivedAt: arrival?.at,
    status,
    finishedAt: finish?.at ?? record.capturedAt,
  });
  const evidence = isFailure(record) ? 'report' : record.paper ? 'paper note' : 'capture';
  const basis = arrival
    ? `Arrived ${times.moment(arrival.at)}`
    : `No arrival on record: judged by the ${evidence}`;
  return [line(describePunctuality(lateMs), 'strong'), line(basis, 'small')];
}

function sharedFacts(receipt) {
  const { record, times, isFull } = receipt;
  const { task, vehicle } = record;
  return {
    customer: fact(
      'Customer',
      line(task.customerName, 'strong'),
      line(task.address),
      isFull && line(task.customerPhone, 'small'),
    ),
    driver: fact('Driver', line(record.driverName, 'strong'), vehicle && line(vehicleName(vehicle))),
    window: fact(
      'Time window',
      line(times.span(task.windowStart, task.windowEnd)),
      ...(isFull ? timekeeping(receipt) : []),
    ),
  };
}

function signature(sheet, { record, files, times }) {
  const { signatureKey, signerName, signedAt, paper } = record;
  if (!signatureKey)
    return signerName
      ? fact(
          'Received by',
          line(signerName, 'strong'),
          line(paper ? 'According to the paper note' : 'No signature on record', 'small'),
        )
      : { cell: [] };
  return {
    picture: framedPicture(sheet, files[signatureKey], SIGNATURE_HEIGHT, '#FFF'),
    cell: [
      line(signerName && `Received by ${isolated(signerName)}`, 'strong'),
      line(signedAt && `Signed ${times.moment(signedAt)}`, 'small'),
    ],
  };
}

export function deliveryFacts(sheet, receipt) {
  const { record, times, isFull } = receipt;
  const { customer, driver, window } = sharedFacts(receipt);
  const captured = fact(
    record.paper ? 'Delivered' : 'Captured',
    line(times.moment(record.capturedAt)),
    isFull && line(`Received ${times.moment(record.receivedAt)}`, 'small'),
  );
  const place = fact(
    'Place of capture',
    line(record.task.erasedAt ? ERASED : describePlace(record)),
    isFull && line(describeDistance(record.distanceM), 'small'),
  );
  sheet.grid([customer, driver, signature(sheet, receipt), captured, place, window], 3, 8);
}

export function failureFacts(sheet, receipt) {
  const { record, times } = receipt;
  const { customer, driver, window } = sharedFacts(receipt);
  const reason = fact('Reason', line(FAIL_REASONS[record.reason], 'strong', { colour: COLOURS.bad }));
  const reported = fact('Reported', line(times.moment(record.capturedAt)));
  sheet.grid([customer, driver, reason, reported, window], 3, 8);
}
