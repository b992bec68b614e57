import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { groupBy } from '../../../../../domain/lists.js';
import Text from '../../../../components/ui/Text';
import DayChoice from '../DayChoice';
import { dayAfter } from '../useBoardDay';
import BulkSheet from './BulkSheet';

/** Today's board also holds overdue tasks, which have further to go. */
function movesTo(day, tasks) {
  const byDays = groupBy(tasks, ({ windowStart }) => differenceInCalendarDays(parseISO(day), windowStart));
  return [...byDays]
    .filter(([days]) => days !== 0)
    .map(([days, moved]) => ({ action: 'move', days, tasks: moved }));
}

export default function MoveSheet({ tasks, board, onClose }) {
  const { day: shownDay, today } = board.day;
  const [day, setDay] = useState(shownDay < today ? today : dayAfter(shownDay));
  const past = Boolean(day) && day < today;
  return (
    <BulkSheet
      {...{ tasks, onClose }}
      verb="Move"
      outcome={day && `on ${format(parseISO(day), 'EEEE d MMMM')}`}
      changes={day && !past && movesTo(day, tasks)}
    >
      <Text variant="secondary">Each keeps its time of day and its driver, and leaves its round.</Text>
      <DayChoice value={day} onChange={setDay} error={past && 'That day has passed.'} />
    </BulkSheet>
  );
}
