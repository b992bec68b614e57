import { Refusal } from '../../domain/errors.js';
import { isOutage } from '../db/failures.js';
import { sendErrorPage, wantsPage } from './errorPage.js';

const CODE_BY_STATUS = { 403: 'not_found', 404: 'not_found', 413: 'too_large', 414: 'not_found' };

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  const status = error.statusCode;
  if (CODE_BY_STATUS[status]) return new Refusal(CODE_BY_STATUS[status]);
  if (status === 415) return new Refusal('unsupported_media', 'This route does not take that Content-Type.');
  // A parser's own message may quote the request, and a request may hold a password.
  if (status >= 400 && status < 500) return new Refusal('validation', 'The request could not be read.');
  return new Refusal(isOutage(error) ? 'unavailable' : 'internal');
}

/** Every failure leaves as `{code, message, ...details}`, or as a page for a person in a browser. */
export function sendError(error, request, reply) {
  const { status, code, message, details } = toRefusal(error);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions?.url }, 'A request failed');
  if (status === 503) reply.header('retry-after', 5);
  if (wantsPage(request)) return sendErrorPage(reply.code(status), { code, message });
  reply
    .code(status)
    .type('application/json')
    .send({ code, message, ...details });
}

/** Gives `value` back, or answers 404. */
export function found(value) {
  if (!value) throw new Refusal('not_found');
  return value;
}
