// An ended attempt's figures, as columns of `assignments`. Its costs and stock are JSON arrays of arrays.
import { sql } from 'kysely';
import { isPostgres } from '../db/queries.js';

const LINE_FIELDS = {
  costs: ['label', 'currency', 'amountMinor'],
  stock: ['sku', 'description', 'expectedQty', 'deliveredQty'],
};

export const FIGURE_COLUMNS = ['countedAt', 'lateMs', 'doorMs', 'formId', 'costs', 'stock'];

// PostgreSQL refuses JSON that holds half a character.
const wellFormed = (value) => (typeof value === 'string' ? value.toWellFormed() : value);

const storedLines = (column, lines) =>
  lines.length > 0
    ? JSON.stringify(lines.map((line) => LINE_FIELDS[column].map((field) => wellFormed(line[field]))))
    : null;

export const figureColumns = ({ costs, stock, ...figures }, countedAt) => ({
  ...figures,
  countedAt,
  costs: storedLines('costs', costs),
  stock: storedLines('stock', stock),
});

export const linesOf = (row, column) =>
  JSON.parse(row[column] ?? '[]').map((values) =>
    Object.fromEntries(LINE_FIELDS[column].map((field, index) => [field, values[index]])),
  );

/** The same in SQL: a `table` of a row's lines to join, and each `field` of one. */
export function linesInSql(db, column) {
  const lines = sql.ref(column);
  return {
    table: (isPostgres(db) ? sql`jsonb_array_elements(${lines}::jsonb)` : sql`json_each(${lines})`).as(
      'line',
    ),
    field: (name) => sql`(line.value ->> ${sql.lit(LINE_FIELDS[column].indexOf(name))})`,
  };
}
