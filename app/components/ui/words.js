import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { serverNow } from '../../sync/core/clock';

/** "14:05" today, "3 Feb, 14:05" on any other day. */
export const momentWords = (time) => format(time, isSameDay(time, serverNow()) ? 'HH:mm' : 'd MMM, HH:mm');

export const countWords = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const unreadLabel = (title, unread) => (unread ? `${title}, ${unread} unread` : title);
