// History is indexed by when an attempt finished. A slot is about 33 seconds, and a block about 25 days of slots.
// A set of one block's slots is a bitmap, which is stored as a list of 16-bit numbers when that is shorter.
import { sql } from 'kysely';
import { isAmong } from '../../db/bulk.js';
import { unindexed } from '../../db/paging.js';

const SLOT_MS = 2 ** 15;
export const SLOTS_A_BLOCK = 2 ** 16;
const BITMAP_BYTES = SLOTS_A_BLOCK / 8;

export const slotAt = (ms) => Math.floor(ms / SLOT_MS);
export const blockOf = (slot) => Math.floor(slot / SLOTS_A_BLOCK);
export const blockStart = (block) => block * SLOTS_A_BLOCK * SLOT_MS;

/** The conditions for the rows of `assignments` that finished in some slots, as the index `assignments_slot` needs them. */
export const finishedIn = (db, orgId, slots) => [
  [unindexed('orgId'), '=', orgId],
  ['finishedAt', 'is not', null],
  [isAmong(db, sql`("finishedAt" / ${sql.lit(SLOT_MS)})`, slots)],
];

export const emptySet = () => new Uint8Array(BITMAP_BYTES);

export function addSlot(set, slot) {
  set[(slot % SLOTS_A_BLOCK) >> 3] |= 1 << (slot & 7);
}

export function addStored(set, stored) {
  if (stored.length === BITMAP_BYTES) for (let at = 0; at < BITMAP_BYTES; at++) set[at] |= stored[at];
  else for (let at = 0; at < stored.length; at += 2) addSlot(set, stored[at] | (stored[at + 1] << 8));
}

export function keepShared(set, other) {
  const [words, others] = [new Int32Array(set.buffer), new Int32Array(other.buffer)];
  for (let at = 0; at < words.length; at++) words[at] &= others[at];
}

export function sizeOf(set) {
  const words = new Int32Array(set.buffer);
  let size = 0;
  for (let at = 0; at < words.length; at++) for (let word = words[at]; word; word &= word - 1) size++;
  return size;
}

/** A set's slots, the latest first. */
export function slotsIn(set, block = 0) {
  const words = new Int32Array(set.buffer);
  const slots = [];
  for (let at = words.length - 1; at >= 0; at--) {
    if (words[at] === 0) continue;
    for (let byte = 4 * at + 3; byte >= 4 * at; byte--) {
      for (let bits = set[byte], bit; bits; bits ^= 1 << bit) {
        bit = 31 - Math.clz32(bits);
        slots.push(block * SLOTS_A_BLOCK + 8 * byte + bit);
      }
    }
  }
  return slots;
}

export function toStored(set) {
  if (2 * sizeOf(set) >= BITMAP_BYTES) return Buffer.from(set);
  const slots = slotsIn(set);
  const stored = Buffer.allocUnsafe(2 * slots.length);
  slots.forEach((slot, at) => stored.writeUInt16LE(slot, 2 * at));
  return stored;
}
