import { Refusal, sentencesByField } from '../../domain/errors.js';
import { id } from '../../domain/fields.js';

const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

function refusalOf(issues) {
  const { '': whole, ...fields } = sentencesByField(issues);
  if (whole) return new Refusal('validation', 'Send a JSON object.');
  return new Refusal('validation', Object.values(fields)[0], { fields });
}

/** Many clients write null for a field that they leave out. Only a null that the schema refuses is dropped. */
function parseWithoutNulls(schema, body) {
  const result = schema.safeParse(body);
  let dropped = false;
  for (const { path } of result.error?.issues ?? []) {
    const parent = path.slice(0, -1).reduce((value, key) => value?.[key], body);
    if (parent?.[path.at(-1)] === null) dropped = delete parent[path.at(-1)];
  }
  return dropped ? schema.safeParse(body) : result;
}

function parse({ schema, httpPart, method }, input) {
  if (httpPart === 'querystring') return schema.safeParse(withoutBlanks(input));
  // In a PATCH null asks to clear a field, so one that cannot be cleared must be refused.
  return method === 'PATCH' ? schema.safeParse(input ?? {}) : parseWithoutNulls(schema, input ?? {});
}

const validatorFor = (part) => (input) => {
  const { data, error } = parse(part, input);
  return error ? { error: refusalOf(error.issues) } : { value: data };
};

/**
 * Routes declare `schema: {body, querystring, params}` in zod. `response` schemas only document.
 * Given as Fastify's `schemaController`, this spares it loading its own compilers.
 */
export const ZOD_SCHEMAS = {
  compilersFactory: { buildValidator: () => validatorFor, buildSerializer: () => () => JSON.stringify },
};

export function addRequestChecks(app) {
  app.removeContentTypeParser('text/plain');

  app.addHook('preParsing', (request, _reply, payload, done) => {
    const { headers, params } = request;
    // Many clients name a type for a body that they do not send.
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
    const malformed = Object.keys(params).some((name) => name !== '*' && !id.safeParse(params[name]).success);
    done(malformed ? new Refusal('not_found') : null, payload);
  });
}
