import { useState } from 'react';
import { loadOf } from '../../../../../domain/rounds/plan.js';
import { isHeldBy } from '../../../../../domain/rounds/skips.js';
import IconDisc from '../../../../components/ui/IconDisc';
import Text from '../../../../components/ui/Text';
import { countWords } from '../../../../components/ui/words';
import { useGroups } from '../../../../services/directory.service';
import Choices from '../../../rounds/builder/Choices';
import DriverChoice from '../../../rounds/builder/DriverChoice';
import BulkSheet from './BulkSheet';

export function AssignSheet({ tasks, board, onClose }) {
  const [assigneeId, setAssigneeId] = useState(null);
  const holderId = tasks[0].assigneeId;
  return (
    <BulkSheet
      {...{ tasks, onClose }}
      withNote
      verb="Assign"
      outcome={`assigned to ${board.names.get(assigneeId)}`}
      changes={assigneeId && [{ action: 'reassign', tasks, assigneeId, keepRounds: true }]}
    >
      <Text variant="secondary">
        Each driver is told once.
        {tasks.some(board.stopOf) && ' A sent round whose open stops are all ticked keeps its order.'}
      </Text>
      <DriverChoice
        board={board}
        load={loadOf(tasks)}
        exceptId={tasks.every((task) => isHeldBy(task, holderId)) && holderId}
        value={assigneeId}
        onChange={setAssigneeId}
      />
    </BulkSheet>
  );
}

export function OfferSheet({ tasks, board, onClose }) {
  const groups = useGroups().data ?? [];
  const [groupId, setGroupId] = useState(null);
  function describe({ id }) {
    const members = board.allDrivers.filter(({ groupIds }) => groupIds.includes(id)).length;
    return {
      leading: <IconDisc name="people-outline" size={32} />,
      detail: countWords(members, 'driver'),
      warning: members === 0 ? 'Nobody will see the tasks' : null,
    };
  }
  return (
    <BulkSheet
      {...{ tasks, onClose }}
      withNote
      verb="Offer"
      outcome={`offered to ${board.names.get(groupId)}`}
      changes={groupId && [{ action: 'reassign', tasks, groupId }]}
    >
      <Text variant="secondary">Each task goes to the first of the group’s drivers to accept it.</Text>
      <Choices
        label="Group"
        searchLabel="Find a group"
        items={groups}
        titleOf={({ name }) => name}
        describe={describe}
        empty="There is no group. An admin can add one under Admin."
        value={groupId}
        onChange={setGroupId}
      />
    </BulkSheet>
  );
}
