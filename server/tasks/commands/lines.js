// Steps, stock lines and costs as a dispatcher sends them, merged with what the task already holds.
import { fieldRefusal } from '../../../domain/errors.js';
import { hasOneCurrency, MIXED_CURRENCIES } from '../../../domain/money.js';
import { newId } from '../../db/ids.js';
import { earlierLines } from '../../db/lines.js';

/** A line keeps its id if it names that id or, naming none, still reads the same. */
const merge = (taskId, existing, given, { sameBy, fresh }) =>
  earlierLines(existing, given, sameBy).map((kept, index) => {
    const { id: _given, ...line } = given[index];
    return { ...(kept ?? { id: newId(), taskId, ...fresh }), ...line };
  });

const NOT_DONE = { done: false, doneAt: null };

function mergeSteps(task, given) {
  const wording = new Map(task.steps.map(({ id, text }) => [id, text]));
  return merge(task.id, task.steps, given, { sameBy: ['text'], fresh: NOT_DONE }).map((step, order) => ({
    ...step,
    order,
    ...(wording.has(step.id) && wording.get(step.id) !== step.text && NOT_DONE),
  }));
}

const mergeStock = (task, given) =>
  merge(task.id, task.stock, given, { sameBy: ['sku'], fresh: { deliveredQty: null, barcode: null } });

function mergeCosts(task, given) {
  const costs = merge(task.id, task.costs, given, {
    sameBy: ['label', 'amountMinor'],
    fresh: { addedBy: null },
  });
  // A driver's cost leaves `version` alone, so an editor may never have seen it: leaving it out keeps it.
  const kept = task.costs.filter((cost) => cost.addedBy && !costs.some(({ id }) => id === cost.id));
  if (!hasOneCurrency([...costs, ...kept])) throw fieldRefusal('costs', MIXED_CURRENCIES);
  return [...costs, ...kept];
}

/** `details` with whichever of `steps`, `stock` and `costs` it holds made into whole lines. */
export function withLines(task, { steps, stock, costs, ...details }) {
  return {
    ...details,
    ...(steps && { steps: mergeSteps(task, steps) }),
    ...(stock && { stock: mergeStock(task, stock) }),
    ...(costs && { costs: mergeCosts(task, costs) }),
  };
}
