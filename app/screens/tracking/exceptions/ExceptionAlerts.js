import { useEffect, useRef } from 'react';
import { isWaiting, useExceptionFeed } from '../../../services/exceptions.service';
import { announce } from '../../../services/push.service';
import { showExceptionCount } from '../../../stores/exceptions';
import { useAccount } from '../../../stores/session';
import { serverNow } from '../../../sync/core/clock';
import { noticeOf } from './wording';

// Allows for how well the server's time is known.
const JUST_NOW_MS = 10_000;

/** Keeps the count of exceptions, and announces each new one once, whichever screen a dispatcher is on. */
export default function ExceptionAlerts() {
  const account = useAccount();
  const exceptions = useExceptionFeed().data;
  const heard = useRef(null);

  useEffect(() => {
    if (!exceptions) return;
    heard.current ??= { ids: new Set(exceptions.map(({ id }) => id)), since: serverNow() - JUST_NOW_MS };
    const { ids, since } = heard.current;
    const waiting = exceptions.filter(isWaiting);
    // An older one has only come back.
    const fresh = waiting.filter(({ id, raisedAt }) => !ids.has(id) && Date.parse(raisedAt) >= since);
    for (const { id } of fresh) ids.add(id);
    showExceptionCount(waiting.length);
    if (fresh.length > 0) announce(account, noticeOf(fresh)).catch(console.warn);
  }, [account, exceptions]);
  useEffect(() => () => showExceptionCount(0), []);
  return null;
}
