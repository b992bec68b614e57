/** The most pressing first. */
export const EXCEPTION_KINDS = ['round_waiting', 'silent', 'stopped', 'will_miss', 'late', 'failed'];
/** Each new spell of these is a new exception. The others are raised once, however often they come and go. */
export const SPELLS = ['silent', 'stopped'];
