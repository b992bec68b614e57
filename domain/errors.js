/** Every error code of the API, with its HTTP status and the sentence used when no better one is given. */
export const ERRORS = {
  validation: { status: 400, message: 'Check the marked fields.' },
  unauthenticated: { status: 401, message: 'Sign in again.' },
  forbidden: { status: 403, message: 'Your role may not do this.' },
  not_found: { status: 404, message: 'Not found.' },
  already_taken: { status: 409, message: 'Already taken' },
  stale_version: { status: 409, message: 'Task changed by dispatcher' },
  invalid_transition: { status: 409, message: 'The task’s status does not allow this.' },
  vehicle_required: { status: 409, message: 'Pick a vehicle in Settings before you start.' },
  media_missing: { status: 409, message: 'A file is no longer on the server. Upload it again.' },
  duplicate: { status: 409, message: 'That already exists.' },
  too_large: { status: 413, message: 'That is too large.' },
  unsupported_media: { status: 415, message: 'That kind of file is not supported.' },
  key_reused: { status: 422, message: 'This Idempotency-Key was already used with another body.' },
  rate_limited: { status: 429, message: 'Too many tries. Wait a moment and try again.' },
  internal: { status: 500, message: 'Something went wrong on the server.' },
  unavailable: { status: 503, message: 'The server cannot save right now. Try again shortly.' },
};

/** A rule said no. `details` (`fields`, `task`) travel to the client beside the code and message. */
export class Refusal extends Error {
  constructor(code, message = ERRORS[code].message, details = {}) {
    super(message);
    this.code = code;
    this.status = ERRORS[code].status;
    this.details = details;
  }
}

export const fieldRefusal = (field, sentence) =>
  new Refusal('validation', sentence, { fields: { [field]: sentence } });

/** The first sentence for each field among zod's issues, keyed like `steps.0.text`. */
export function sentencesByField(issues) {
  const fields = {};
  for (const issue of issues) fields[issue.path.join('.')] ??= issue.message;
  return fields;
}
