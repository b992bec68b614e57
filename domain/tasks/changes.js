// What edits did to a task that is out, kept on the task so that a driver who was offline sees it too.

/** The details that a change is told by. Those with `keepsOld` also keep what they were. */
const DETAILS = {
  address: { label: 'Address', fields: ['address'], keepsOld: true },
  pin: { label: 'Pin', fields: ['lat', 'lng', 'approximate'] },
  window: { label: 'Time window', fields: ['windowStart', 'windowEnd'], keepsOld: true },
  title: { label: 'Title', fields: ['title'] },
  reference: { label: 'Reference', fields: ['reference'] },
  customer: { label: 'Customer', fields: ['customerName'] },
  phone: { label: 'Phone', fields: ['customerPhone'] },
  priority: { label: 'Priority', fields: ['priority'] },
  door: { label: 'Time at the door', fields: ['serviceMinutes'] },
  load: { label: 'Load', fields: ['load'] },
  instructions: { label: 'Instructions', fields: ['instructions'] },
  signature: { label: 'Signature rule', fields: ['requiresSignature'] },
  form: { label: 'Form', fields: ['form'] },
  steps: { label: 'Steps', fields: ['steps'] },
  stock: { label: 'Stock', fields: ['stock'] },
  costs: { label: 'Costs', fields: ['costs'] },
};

export const CHANGEABLE_DETAILS = Object.keys(DETAILS);

const pick = (task, fields) => Object.fromEntries(fields.map((field) => [field, task[field]]));

/** `{detail, version, was?}` for each detail that an edit changed. */
export const changesBetween = (before, after) =>
  Object.entries(DETAILS).flatMap(([detail, { fields, keepsOld }]) => {
    const was = pick(before, fields);
    if (JSON.stringify(was) === JSON.stringify(pick(after, fields))) return [];
    return { detail, version: after.version, ...(keepsOld && { was }) };
  });

/** The last change to each detail since the task was sent out, oldest first. */
export const changesOf = (task) => task.changes ?? [];

export function withChanges(task, changes) {
  const others = changesOf(task).filter(({ detail }) => !changes.some((change) => change.detail === detail));
  return { ...task, changes: [...others, ...changes] };
}

/** "Address, Time window" */
export const nameChanges = (changes) =>
  changes.map(({ detail }) => DETAILS[detail]?.label ?? detail).join(', ');
