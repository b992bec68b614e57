// Notifications that are left with the system ahead of time, so that they show even if the app never runs again.
import { format } from 'date-fns/format';
import { dayReminders } from '../../domain/tracking/workday.js';
import { cancelNotification, dismissNotification, notify } from '../device/notifications/notifications';
import { serverNow } from '../sync/core/clock';
import { knownWork, onWorkChange } from '../sync/tracking/work';
import { onAccountChange } from './accountChanges';
import { wantsNotices } from './push.service';

// Half the time after which the board calls a position stale.
export const SILENCE_MS = 5 * 60_000;
export const SILENCE_NOTICE = {
  topic: 'silence',
  title: 'Dispatch cannot see where you are',
  body: 'This phone has stopped giving your position. Open the app to share it again.',
  opens: ['MyTasks'],
};

/** The system ends tracking without a word. Each fix puts this warning off, so it shows only when they stop. */
export const postponeSilenceWarning = (account) =>
  wantsNotices(account) ? notify(SILENCE_NOTICE, SILENCE_MS) : cancelNotification(SILENCE_NOTICE.topic);

export const dismissSilenceWarning = () => dismissNotification(SILENCE_NOTICE.topic);
export const cancelSilenceWarning = () =>
  Promise.all([cancelNotification(SILENCE_NOTICE.topic), dismissSilenceWarning()]);

const REMINDER_TOPICS = Array.from({ length: 7 }, (_, day) => `reminder:${day}`);

const taskReminder = ({ task, at }) => ({
  at,
  title: `Your first task is ${format(task.windowStart, 'HH:mm')}–${format(task.windowEnd, 'HH:mm')}`,
  body: `${task.title} · ${task.address}`,
  opens: ['TaskDetail', { taskId: task.id }],
});

const roundReminder = ({ round, at }) => ({
  at,
  title: `Your round starts at ${format(round.startAt, 'HH:mm')}`,
  body: 'Open it to see the stops and load the van.',
  opens: ['MyTasks'],
});

const reminderOf = (first) => (first.round ? roundReminder : taskReminder)(first);

function scheduleReminders(reminders) {
  REMINDER_TOPICS.forEach((topic, day) => {
    if (reminders[day]) notify({ ...reminders[day], topic }, reminders[day].at - serverNow());
    else cancelNotification(topic);
  });
}

function keepReminders(account) {
  let scheduled;
  return onWorkChange(account, () => {
    const work = knownWork(account);
    if (!work) return;
    const reminders = wantsNotices(account)
      ? dayReminders(work.me, work.tasks, serverNow(), work.rounds).map(reminderOf)
      : [];
    if (JSON.stringify(reminders) === scheduled) return;
    scheduled = JSON.stringify(reminders);
    scheduleReminders(reminders);
  });
}

onAccountChange({
  opened: (account) => account.role === 'driver' && account.onClose(keepReminders(account)),
  signedOut: () => scheduleReminders([]),
});
