// What a dispatcher changed in the editor, and how that joins what another saved meanwhile.
import { readValues, valuesOf } from './taskForm';

const LISTS = ['steps', 'stock', 'costs'];

const differ = (a, b) => JSON.stringify(a) !== JSON.stringify(b);
const changedFields = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => differ(value, before[name])));

/** The fields of `details` that differ from the task, so that an edit overwrites nothing else. */
export const changesTo = (task, details) => changedFields(readValues(valuesOf(task)).data, details);

/** Whether a dispatcher edited the task between two copies of it, as against a driver moving it on. */
export const wasEdited = (older, newer) => differ(valuesOf(older), valuesOf(newer));

/** `first`, with each key that only `second` has placed before the one that follows it there. */
function interleaved(first, second) {
  const keys = [...first];
  second.forEach((key, index) => {
    if (first.includes(key)) return;
    const next = second.slice(index).find((later) => first.includes(later));
    keys.splice(next ? keys.indexOf(next) : keys.length, 0, key);
  });
  return keys;
}

/** A line that one removed goes, unless the other changed it. */
function mergedLine(typed, older, newer) {
  if (typed && newer) return { ...newer, ...changedFields(older, typed) };
  return differ(typed ?? newer, older) ? (typed ?? newer) : [];
}

function mergedLines(...lists) {
  const [typed, older, newer] = lists.map((lines) => new Map(lines.map((line) => [line.id ?? line, line])));
  const sharedKeys = (lines, others) => [...lines.keys()].filter((key) => others.has(key));
  const reordered = differ(sharedKeys(typed, older), sharedKeys(older, typed));
  const [first, second] = reordered ? [typed, newer] : [newer, typed];
  return interleaved([...first.keys()], [...second.keys()]).flatMap((key) =>
    mergedLine(typed.get(key), older.get(key), newer.get(key)),
  );
}

/** After a conflict: what was typed stays, and untouched fields and lines follow the newer task. */
export function rebasedValues(typed, olderTask, newerTask) {
  const [older, newer] = [olderTask, newerTask].map(valuesOf);
  const changed = changedFields(older, typed);
  const { coordinates, approximate, pinnedAddress } = typed;
  return {
    ...newer,
    ...changed,
    // One person's address must not pass with the other's pin.
    ...((changed.address || changed.coordinates) && { coordinates, approximate, pinnedAddress }),
    ...Object.fromEntries(LISTS.map((list) => [list, mergedLines(typed[list], older[list], newer[list])])),
  };
}
