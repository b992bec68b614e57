// What was handed over, answered and scanned. Both copies have these.
import { answerLines } from '../../../../domain/forms/wording.js';
import { changedAfterSigning, describeDifference } from '../../../../domain/proofs/quantities.js';
import { NOT_IN_STOCK, scanSummary } from '../../../../domain/proofs/scans.js';
import { GUTTER, line, warning } from '../sheet.js';

export function quantities(sheet, { record }) {
  sheet.section('Goods');
  const count = (title) => ({ title, width: 72, align: 'right' });
  sheet.table(
    [{ title: 'SKU', width: 96 }, { title: 'Description' }, count('Expected'), count('Delivered')],
    record.delivered.map((goods) => {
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

/** A named photo is left to its picture, which has the name. Gaps and the firm's own limits are for the office. */
export function answers(sheet, { record, isFull }) {
  sheet.section(record.form?.name);
  sheet.table(
    [{ width: sheet.columnWidth(3) + GUTTER }, {}],
    answerLines(record)
      .filter(({ photoKey, answered }) => !photoKey && (isFull || answered))
      .map(({ label, answered, text, remark, flagged }) => [
        [line(label)],
        [
          line(text, answered ? 'strong' : 'body'),
          flagged ? isFull && warning(remark) : line(remark, 'small'),
        ],
      ]),
  );
}

export function scans(sheet, { record }) {
  sheet.section('Scans');
  sheet.table(
    [{}, {}, { width: 124, align: 'right' }],
    scanSummary(record).map(({ code, name, words }) => [
      [line(code)],
      [name ? line(name) : warning(NOT_IN_STOCK)],
      [line(words)],
    ]),
  );
}
