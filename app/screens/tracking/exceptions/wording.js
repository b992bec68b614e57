import { reasonText } from '../../../../domain/tasks/reasons.js';
import { SILENCE_LABELS } from '../../../../domain/tracking/freshness.js';
import { countWords, momentWords } from '../../../components/ui/words';

const KINDS = {
  will_miss: ({ at }, eta) => ({
    tone: 'warning',
    icon: 'warning-outline',
    title: 'Will miss its window',
    facts: [`Due by ${momentWords(at)}`, eta && `ETA ${momentWords(eta)}`],
  }),
  late: ({ at }, eta) => ({
    tone: 'danger',
    icon: 'alarm-outline',
    title: 'Late',
    facts: [`Was due by ${momentWords(at)}`, eta && `ETA ${momentWords(eta)}`],
  }),
  round_waiting: ({ at, reason }) => ({
    tone: 'warning',
    icon: 'hourglass-outline',
    title: reason === 'not_accepted' ? 'Round not accepted' : 'Round not begun',
    facts: [`Planned to start at ${momentWords(at)}`],
  }),
  silent: ({ at, reason }) => ({
    tone: 'danger',
    icon: 'cloud-offline-outline',
    title: 'Silent on shift',
    facts: [SILENCE_LABELS[reason], at ? `Last position ${momentWords(at)}` : 'No position yet'],
  }),
  stopped: ({ at }) => ({
    tone: 'warning',
    icon: 'pause-circle-outline',
    title: 'Stopped away from any stop',
    facts: [`Since ${momentWords(at)}`],
  }),
  failed: ({ at, reason }) => ({
    tone: 'danger',
    icon: 'alert-circle-outline',
    title: 'Stop failed',
    facts: [reasonText(reason), momentWords(at)],
  }),
};

const joined = (parts) => parts.filter(Boolean).join(' · ');

/** `{tone, icon, title, subject, facts}`, given its task's present `eta` if it has one. */
export function describeException(exception, eta) {
  const { facts, ...look } = KINDS[exception.kind](exception, eta);
  const subject = joined([exception.taskTitle, exception.driverName ?? 'Nobody has accepted it']);
  return { ...look, subject, facts: joined(facts) };
}

export const activityLabel = (count) => (count ? `Activity, ${countWords(count, 'exception')}` : 'Activity');

const LINES_IN_A_NOTICE = 3;

/** One notice for the exceptions that came together. */
export function noticeOf(exceptions) {
  const described = exceptions.slice(0, LINES_IN_A_NOTICE).map((exception) => describeException(exception));
  const [first] = described;
  const words =
    exceptions.length === 1
      ? { title: first.title, body: joined([first.subject, first.facts]) }
      : {
          title: `${exceptions.length} new exceptions`,
          body: described.map(({ title, subject }) => `${title}: ${subject}`).join('\n'),
        };
  return { kind: 'exception', topic: `exception:${exceptions[0].id}`, opens: ['Activity'], ...words };
}
