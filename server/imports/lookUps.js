import { LRUCache } from 'lru-cache';
import { MAX_ROWS } from '../../domain/imports/fields.js';
import { MINUTE } from '../clock.js';

/** So that answering a question does not look every address up again. */
export const recentLookUps = new LRUCache({ max: MAX_ROWS, ttl: 10 * MINUTE });
