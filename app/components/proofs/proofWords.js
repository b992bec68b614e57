import { format } from 'date-fns/format';

/** To the second and with the year: a proof may be read out in a dispute. */
export const formatExactly = (time) => format(time, 'd MMM yyyy, HH:mm:ss');
