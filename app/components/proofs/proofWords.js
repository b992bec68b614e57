import { format } from 'date-fns/format';
import { momentWords } from '../ui/words';

/** To the second and with the year: a proof may be read out in a dispute. */
export const formatExactly = (time) => format(time, 'd MMM yyyy, HH:mm:ss');

export const describeRequest = ({ askedByName, askedAt, note }) =>
  `Asked for by ${askedByName}, ${momentWords(askedAt)}${note ? ` · ${note}` : ''}`;
