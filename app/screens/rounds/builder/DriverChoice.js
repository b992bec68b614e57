import { useState } from 'react';
import { isOpenStop } from '../../../../domain/rounds/stops.js';
import { groupBy } from '../../../../domain/lists.js';
import { vehicleName } from '../../../../domain/fleet/vehicles.js';
import { isOpen } from '../../../../domain/tasks/statuses.js';
import { formatClock } from '../../../components/tasks/formatting';
import Avatar from '../../../components/ui/Avatar';
import { countWords } from '../../../components/ui/words';
import { usePositions } from '../../../stores/positions';
import Choices from './Choices';
import { overloadWords } from './roundWords';

const openCountOf = ({ id }, board) => board.tasksByDriver.get(id)?.filter(isOpen).length ?? 0;

function workOf(driver, board) {
  if (driver.invited) return 'Invited, not yet signed in';
  const rounds = board.rounds.filter(
    ({ driverId, stops }) => driverId === driver.id && stops.some(isOpenStop),
  );
  const drafts = rounds.filter(({ state }) => state === 'draft');
  const open = openCountOf(driver, board);
  const estimated = board.day.isToday && usePositions.getState().progress.get(driver.id)?.finishAt;
  const until = estimated || rounds.findLast(({ state }) => state === 'sent')?.endAt;
  const parts = [
    open > 0 && `${countWords(open, 'open stop')}${until ? ` until about ${formatClock(until)}` : ''}`,
    drafts.length > 0 && countWords(drafts.length, 'draft round'),
  ];
  return parts.filter(Boolean).join(', ') || 'Free';
}

/** Who is to drive a `load`: the least busy first, each with what they have that day. They keep their order while shown. */
export default function DriverChoice({ board, load, exceptId, value, onChange }) {
  const [atOpening] = useState(board);
  const drafted = groupBy(
    atOpening.rounds.flatMap(({ state, stops }) => (state === 'draft' ? stops : [])),
    (stop) => stop.driverId,
  );
  const busyness = (driver) =>
    driver.invited
      ? Number.MAX_SAFE_INTEGER
      : openCountOf(driver, atOpening) + (drafted.get(driver.id)?.length ?? 0);
  return (
    <Choices
      label="Driver"
      items={board.allDrivers.filter(({ id }) => id !== exceptId).sort((a, b) => busyness(a) - busyness(b))}
      titleOf={({ name }) => name}
      describe={(driver) => ({
        leading: <Avatar name={driver.name} size={32} />,
        detail: `${workOf(driver, board)} · ${driver.vehicle ? vehicleName(driver.vehicle) : 'No vehicle'}`,
        warning: overloadWords(load, driver.vehicle?.capacity),
      })}
      empty={`There is no ${exceptId ? 'other ' : ''}driver. An admin can invite one under Admin.`}
      {...{ value, onChange }}
    />
  );
}
