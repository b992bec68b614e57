export { MAX_PHOTOS } from '../tasks/schemas.js';

export const PHOTO_SENTENCE = 'Take at least one photo';
export const SIGNER_SENTENCE = "Type the signer's name";

/**
 * What a proof still lacks, as `{field: sentence}`; empty when it may be submitted.
 * `signature` is anything truthy: the ink on the device, or its key on the server.
 */
export function missingFromProof(task, { photoCount, signature, signerName }) {
  const missing = {};
  if (photoCount < 1) missing.photoKeys = PHOTO_SENTENCE;
  if (task.requiresSignature) {
    if (!signature) missing.signatureKey = 'Get a signature';
    if (!signerName?.trim()) missing.signerName = SIGNER_SENTENCE;
  }
  return missing;
}
