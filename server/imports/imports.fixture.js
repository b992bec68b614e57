import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { eventually } from '../../e2e/support/eventually.js';

/** The import once it is no longer working. */
export const settled = (client, { id }) =>
  eventually(async () => {
    const latest = await client.get(`/imports/${id}`);
    assert.notEqual(latest.state, 'working');
    return latest;
  });

export const imported = async (client, body) => settled(client, await client.post('/imports', body));
export const commit = async (client, { id }) => settled(client, await client.post(`/imports/${id}/commit`));

export function formOf(content, name = 'orders.csv') {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return form;
}

export const upload = (client, content, name) => imported(client, formOf(content, name));

export const rowsOf = async (client, { id }) => (await client.get(`/imports/${id}/rows?limit=500`)).items;

/** The bytes of a workbook, from rows by sheet name. `adjust(book)` may add what rows cannot say. */
export function workbookOf(sheets, { bookType = 'xlsx', adjust } = {}) {
  const { utils, write } = createRequire(import.meta.url)('@e965/xlsx');
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  adjust?.(book);
  return write(book, { type: 'buffer', bookType, compression: true, cellStyles: true });
}
