import { keyText } from './queries.js';

export const required = (column) => column.notNull();
export const zero = (column) => column.notNull().defaultTo(0);

/** Starts a table whose primary key is a text `id`. */
export const tableWithId = (db, name) =>
  db.schema.createTable(name).addColumn('id', keyText(db), (column) => column.primaryKey());

export const index = (db, table, columns) =>
  db.schema
    .createIndex([table, ...columns].join('_').slice(0, 63))
    .on(table)
    .columns(columns);
