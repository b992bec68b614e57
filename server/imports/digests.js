import { createHash } from 'node:crypto';

/** Stands for a text within one organisation, so that keys and earlier cells are stored without their words. */
export const digestIn = (orgId, text) =>
  text && createHash('sha256').update(`${orgId} ${text}`).digest('base64url').slice(0, 16);
