const LABELS = {
  released: 'Returned to the dispatcher',
  proof_review: 'Proof received for review',
  record_review: 'Driver’s record received for review',
  record_accepted: 'Driver’s record accepted',
  record_set_aside: 'Driver’s record set aside',
  proof_added: 'Added to the proof',
};

// Most types are written to be read: `proof_set_aside` is "Proof set aside".
const labelOf = (type) => LABELS[type] ?? type[0].toUpperCase() + type.slice(1).replaceAll('_', ' ');

/** A TaskEvent in words, such as "Assigned to Ann". */
export const describeEvent = ({ type, recipientName, fromPaper }) =>
  fromPaper ? 'Completed in the office' : [labelOf(type), recipientName].filter(Boolean).join(' to ');
