import { diallerFor } from '../../../components/accounts/dialler';
import { useUsers } from '../../../services/directory.service';
import { goTo } from '../../../services/navigation.service';
import { useTask } from '../../../services/tasks.service';
import useOpenRound from '../../rounds/builder/useOpenRound';

/** For each kind, the likeliest first. Of each inner list, the first that can be done is offered. */
const REMEDIES = {
  will_miss: [['reassign'], ['reorder'], ['callCustomer', 'message']],
  late: [['callCustomer', 'message'], ['reassign'], ['reorder']],
  round_waiting: [['callDriver', 'message'], ['handOver']],
  silent: [['callDriver'], ['message'], ['handOver']],
  stopped: [['callDriver'], ['message'], ['handOver']],
  failed: [['sendAgain'], ['callCustomer']],
};

/** What a dispatcher can do about an exception, as Buttons' props. */
export default function useRemedies({ kind, taskId, roundId, driverId }, onMend) {
  const task = useTask(taskId).data;
  const driver = useUsers().data?.find(({ id }) => id === driverId);
  const openRound = useOpenRound();
  const reassign = task && (() => onMend({ taskId }));
  const possible = {
    reassign: { title: 'Reassign', onPress: reassign },
    sendAgain: { title: 'Send again', onPress: reassign },
    reorder: { title: 'Reorder', onPress: roundId && (() => openRound(roundId)) },
    handOver: { title: 'Hand over', onPress: roundId && (() => onMend({ roundId })) },
    callCustomer: { title: 'Call customer', onPress: diallerFor(task?.customerPhone) },
    callDriver: { title: 'Call', onPress: diallerFor(driver?.phone) },
    message: {
      title: 'Message',
      onPress: driverId && (() => goTo('Thread', { driverId, ...(taskId && { taskId }) })),
    },
  };
  return REMEDIES[kind].flatMap(
    (names) => names.map((name) => possible[name]).find(({ onPress }) => onPress) ?? [],
  );
}
