import { countWords } from '../../components/ui/words';

/** What applying a plan came to, as a `title` and a `message`. */
export function outcomeWords({ unplaced }, { rounds, skipped }) {
  const drafts = rounds.filter(({ state }) => state === 'draft').length;
  const sent = rounds.length - drafts;
  const made = [
    sent > 0 && `${countWords(sent, 'round')} sent`,
    drafts > 0 && `${countWords(drafts, 'draft round')} made`,
  ];
  const next = [
    sent > 0 && 'The board shows who has accepted.',
    drafts > 0 && 'Drivers see a draft once you send it from the board.',
    skipped.length > 0 && `${countWords(skipped.length, 'task was', 'tasks were')} left out.`,
    unplaced.length > 0 && `${countWords(unplaced.length, 'task')} did not fit.`,
  ];
  return {
    title: made.filter(Boolean).join(', ') || 'No round was made',
    message: next.filter(Boolean).join(' '),
  };
}
