import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceKm } from '../../../../domain/places/distance';
import { isOpen } from '../../../../domain/tasks/statuses';
import { silenceReason } from '../../../../domain/tracking/freshness';
import Avatar from '../../../components/ui/Avatar';
import Icon from '../../../components/ui/Icon';
import { formatDistance } from '../../../components/tasks/formatting';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { countWords } from '../../../components/ui/words';
import { colors, space } from '../../../constants/theme';
import { useUsers } from '../../../services/directory.service';
import { usePositionFeed } from '../../../services/positions.service';
import { useTaskList } from '../../../services/tasks.service';
import { usePositions } from '../../../stores/positions';
import { rowStyles } from '../../tracking/board/rowStyles';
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
    const chosen = id === chosenId;
    return (
      <Touchable
        key={id}
        role="radio"
        aria-checked={chosen}
        onPress={() => onChoose(id)}
        style={[rowStyles.row, styles.choice, chosen && rowStyles.selected]}
      >
        <Avatar name={name} size={32} />
        <View style={rowStyles.fills}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color={colors.secondary}>
            {formatDistance(km, approximate)} away{tasks && ` · ${countWords(load, 'open task')}`}
          </Text>
        </View>
        <Icon
          name={chosen ? 'radio-button-on' : 'radio-button-off'}
          color={chosen ? colors.accent : colors.label}
        />
      </Touchable>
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
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 6 },
});
