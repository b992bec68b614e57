import { eventColor, eventIcon } from '../../../components/tasks/events';
import { countWords, momentWords } from '../../../components/ui/words';
import EventRow, { whoDidWhat } from './EventRow';
import FoldedRow from './FoldedRow';
import { burstLength } from './activityLines';

/** The events of a round or of a bulk change as one line, which tells the latest of them. */
export default function FoldedEvents({ events, roundId, onOpen, ...row }) {
  const [latest] = events;
  const together = burstLength(events);
  return (
    <FoldedRow
      icon={eventIcon(latest)}
      color={eventColor(latest)}
      title={whoDidWhat(latest)}
      time={momentWords(latest.at)}
      details={together > 1 ? countWords(together, roundId ? 'stop' : 'task') : latest.taskTitle}
      summary={roundId ? `${countWords(events.length, 'event')} in this round` : 'Each task'}
      items={events}
      renderItem={(event) => <EventRow key={event.id} event={event} onPress={onOpen} />}
      {...row}
    />
  );
}
