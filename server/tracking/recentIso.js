import { LRUCache } from 'lru-cache';
import { toIso } from '../clock.js';

const texts = new LRUCache({ max: 1000, memoMethod: toIso });

/** `toIso` for moments just past, which a busy fleet's rows and acknowledgements name many times over. */
export const recentIso = (ms) => (ms == null ? null : texts.memo(ms));
