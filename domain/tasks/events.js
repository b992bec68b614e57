/** Every type of TaskEvent, in the order in which an admin chooses them for a webhook. */
export const EVENT_TYPES = [
  ...['created', 'assigned', 'offered', 'accepted', 'started', 'arrived', 'completed', 'failed', 'rejected'],
  ...['edited', 'reassigned', 'withdrawn', 'released', 'expired', 'restored', 'erased'],
  ...['proof_review', 'proof_accepted', 'proof_set_aside', 'proof_added'],
  ...['photo_requested', 'photo_request_withdrawn'],
  ...['record_review', 'record_accepted', 'record_set_aside', 'cost_corrected', 'cost_removed'],
];

const LABELS = {
  released: 'Returned to the dispatcher',
  erased: 'Customer erased',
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
