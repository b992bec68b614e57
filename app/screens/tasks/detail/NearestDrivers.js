import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceKm } from '../../../../domain/places/distance';
import { isOpen } from '../../../../domain/tasks/statuses';
import { silenceReason } from '../../../../domain/tracking/freshness';
import ChoiceRow from '../../../components/forms/ChoiceRow';
import Avatar from '../../../components/ui/Avatar';
import { formatDistance } from '../../../components/tasks/formatting';
import Text from '../../../components/ui/Text';
import { countWords } from '../../../components/ui/words';
import { useUsers } from '../../../services/directory.service';
import { usePositionFeed } from '../../../services/positions.service';
import { useTaskList } from '../../../services/tasks.service';
import { usePositions } from '../../../stores/positions';
import useToday from '../../tracking/board/useToday';

const SHOWN = 3;

function nearestTo(place, exceptId) {
  const { rows, now } = usePositions.getState();
  return [...rows.values()]
    .filter((row) => !silenceReason(row, now) && row.userId !== exceptId)
    .map((row) => ({ id: row.userId, km: distanceKm(row, place) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, SHOWN);
}

/** The drivers on shift who are closest to `task`, with how much each has to do. They keep their order while shown. */
export default function NearestDrivers({ task: { lat, lng, approximate, assigneeId }, chosenId, onChoose }) {
  const located = usePositionFeed().data;
  const users = useUsers().data;
  const tasks = useTaskList(useToday()).data;
  const nearest = useMemo(
    () => (located ? nearestTo({ lat, lng }, assigneeId) : []),
    [located, lat, lng, assigneeId],
  );
  if (nearest.length === 0 || !users) return null;

  function choice({ id, km }) {
    const name = users.find((user) => user.id === id)?.displayName;
    const load = tasks?.filter((task) => task.assigneeId === id && isOpen(task)).length;
    const detail = [`${formatDistance(km, approximate)} away`, tasks && countWords(load, 'open task')]
      .filter(Boolean)
      .join(' · ');
    return (
      <ChoiceRow
        key={id}
        leading={<Avatar name={name} size={32} />}
        title={name}
        detail={detail}
        chosen={id === chosenId}
        onPress={() => onChoose(id)}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Nearest on shift" style={styles.choices}>
      <Text variant="label">Nearest on shift</Text>
      {nearest.map(choice)}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: 6 },
});
