// What only the full record has.
import { formatMoney, hasOneCurrency, totalCost } from '../../../../domain/money.js';
import { describeEvent } from '../../../../domain/tasks/events.js';
import { COLOURS, line, warning } from '../sheet.js';

const TIME_WIDTH = 150;
const SMALL_PRINT_PADDING = 0.8;

export function costs(sheet, { record }) {
  sheet.section('Costs');
  const rows = record.costs.map((cost) => [
    [line(cost.label), line(cost.addedByName && `Added by ${cost.addedByName}`, 'small')],
    [line(formatMoney(cost))],
  ]);
  if (rows.length > 1 && hasOneCurrency(record.costs)) {
    rows.push([[line('Total', 'strong')], [line(formatMoney(totalCost(record.costs)), 'strong')]]);
  }
  sheet.table([{}, { width: 110, align: 'right' }], rows);
}

export function steps(sheet, { record, times }) {
  sheet.section('Steps');
  sheet.table(
    [{ width: 22 }, {}, { width: 134, align: 'right' }],
    record.steps.map(({ text, done, doneAt }) => [
      [done ? line('✓', 'strong', { colour: COLOURS.good }) : line('–')],
      [line(text)],
      [done ? line(doneAt && times.moment(doneAt), 'small') : warning('Not ticked')],
    ]),
  );
}

function prose(sheet, heading, text) {
  sheet.section(heading);
  if (text) sheet.paragraph(text);
}

export const instructions = (sheet, { record }) => prose(sheet, 'Instructions', record.task.instructions);
export const note = (sheet, { record }) => prose(sheet, 'Driver’s note', record.note);

export function timeline(sheet, { events, times }) {
  sheet.section('Timeline');
  sheet.table(
    [{ width: TIME_WIDTH }, {}, { width: 130, align: 'right' }],
    events.map((event) => [
      [line(times.moment(event.at), 'small')],
      [line(describeEvent(event), 'small', { colour: COLOURS.ink }), line(event.note, 'small')],
      [line(event.actorName, 'small')],
    ]),
    SMALL_PRINT_PADDING,
  );
}

export function hashes(sheet, { record }) {
  sheet.section('File fingerprints (SHA-256)');
  const named = [
    ...record.photos.map(({ sha256 }, index) => [`Photo ${index + 1}`, sha256]),
    ['Signature', record.signatureSha256],
    ...record.additions.map(({ sha256 }, index) => [`Addition ${index + 1}`, sha256]),
  ];
  sheet.table(
    [{ width: TIME_WIDTH }, {}],
    named
      .filter(([, sha256]) => sha256)
      .map(([name, sha256]) => [[line(name, 'small')], [line(sha256, 'hash')]]),
    SMALL_PRINT_PADDING,
  );
}
