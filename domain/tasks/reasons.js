export const REJECT_REASONS = {
  customer_absent: 'Customer absent',
  vehicle_issue: 'Vehicle issue',
  out_of_area: 'Out of area',
  schedule_conflict: 'Schedule conflict',
  other: 'Other',
};

export const FAIL_REASONS = {
  customer_absent: 'Customer absent',
  refused: 'Refused',
  wrong_address: 'Wrong address',
  damaged: 'Damaged',
  vehicle_issue: 'Vehicle issue',
  other: 'Other',
};

const LABELS = { ...REJECT_REASONS, ...FAIL_REASONS };

/** "Customer absent: nobody at the gate". */
export const reasonText = (reason, note) => [LABELS[reason], note].filter(Boolean).join(': ');
