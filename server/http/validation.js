import { Refusal, sentencesByField } from '../../domain/errors.js';
import { id } from '../../domain/schemas/fields.js';

const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

function refusalOf(issues) {
  const { '': whole, ...fields } = sentencesByField(issues);
  if (whole) return new Refusal('validation', 'Send a JSON object.');
  return new Refusal('validation', Object.values(fields)[0], { fields });
}

/** Routes declare `schema: {body, querystring, params}` in zod. `response` schemas only document. */
export function addZodSchemas(app) {
  app.setValidatorCompiler(({ schema, httpPart }) => (input) => {
    const { data, error } = schema.safeParse(
      httpPart === 'querystring' ? withoutBlanks(input) : (input ?? {}),
    );
    return error ? { error: refusalOf(error.issues) } : { value: data };
  });
  app.setSerializerCompiler(() => JSON.stringify);
  app.removeContentTypeParser('text/plain');

  app.addHook('preParsing', (request, _reply, payload, done) => {
    const { headers, params } = request;
    // Many clients name a type for a body that they do not send.
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
    const malformed = Object.keys(params).some((name) => name !== '*' && !id.safeParse(params[name]).success);
    done(malformed ? new Refusal('not_found') : null, payload);
  });
}
