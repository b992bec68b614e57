// Which reasons for a failure call for a photo. The server takes a failure without one whatever the rule, and flags it.
import * as z from 'zod';
import { choice } from '../fields.js';
import { FAIL_REASONS } from '../tasks/reasons.js';

/** With `ask` the app prompts for a photo. With `require` the driver has to take one, or say that they cannot. */
export const PHOTO_RULE_LABELS = { optional: 'Optional', ask: 'Ask', require: 'Require' };

const reasons = Object.keys(FAIL_REASONS);

export const DEFAULT_PHOTO_RULES = {
  ...Object.fromEntries(reasons.map((reason) => [reason, 'optional'])),
  customer_absent: 'ask',
  damaged: 'ask',
};

export const photoRulesSchema = z.partialRecord(
  z.enum(reasons),
  choice('A photo rule', Object.keys(PHOTO_RULE_LABELS)),
  `Give photo rules by reason: ${reasons.join(', ')}.`,
);

/** `org` may be missing, on a phone that has not fetched it. */
export const photoRule = (org, reason) => (org?.failPhotoRules ?? DEFAULT_PHOTO_RULES)[reason] ?? 'optional';

export const failureFlags = (org, { reason, photoKeys }) =>
  photoKeys?.length > 0 || photoRule(org, reason) === 'optional' ? [] : ['photo_missing'];
