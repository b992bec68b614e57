/** Whether one of `periods` holds the moment. A period is `{from, to}` in epoch ms, open while `to` is null. */
export const covers = (periods, at) => periods.some(({ from, to }) => from <= at && at <= (to ?? Infinity));

/** Whether a moment lies in a shift: sharing was on, and a task was accepted or in progress. */
export const wasOnShift = ({ sharing, working }, at) => covers(sharing, at) && covers(working, at);
