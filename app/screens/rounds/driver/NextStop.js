import { StyleSheet, View } from 'react-native';
import StopNumber from '../../../components/rounds/StopNumber';
import { formatDistance } from '../../../components/tasks/formatting';
import { ChangesNotice } from '../../../components/tasks/TaskChanges';
import TaskMarks from '../../../components/tasks/TaskMarks';
import Card from '../../../components/ui/Card';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import useRoom from '../../../components/ui/useRoom';
import { momentWords } from '../../../components/ui/words';
import { colors, sizes, space, statusLooks } from '../../../constants/theme';
import { useEstimate } from '../../../services/estimates.service';
import { shortcutsFor } from '../../tasks/detail/TaskShortcuts';
import { openStop } from './StopRow';
import { RISKS, stopWindow } from './stopWords';

const AT_HAND = ['Navigate', 'Call'];

/** Says all that a plain stop needs, since its driver never opens the task. */
export default function NextStop({ stop, distanceKm }) {
  const { task } = stop;
  const { eta, risk } = useEstimate(task.id) ?? {};
  const lines = useRoom().large ? 4 : 2;
  const shortcuts = shortcutsFor(task, {}).filter(({ title }) => AT_HAND.includes(title));
  const facts = [
    formatDistance(distanceKm, task.approximate),
    eta && `ETA ${momentWords(eta)}`,
    RISKS[risk]?.label,
  ];
  const notes = [task.dispatchNote, task.instructions].filter(Boolean).join(' · ');
  return (
    <>
      <View testID="next-stop">
        <Card flush color={statusLooks[task.status].color} onPress={() => openStop(stop)}>
          <View style={[styles.facts, { minHeight: shortcuts.length * sizes.target - space.sm }]}>
            <Row gap={space.md}>
              <StopNumber number={stop.number} look={statusLooks[task.status]} size={40} />
              <View style={styles.fill}>
                <Text variant="section" role={undefined} aria-level={undefined} numberOfLines={lines}>
                  {task.customerName}
                </Text>
                <Text numberOfLines={lines}>{task.address}</Text>
              </View>
            </Row>
            <Text variant="secondary" color={RISKS[risk]?.color}>
              <Text variant="strong">{stopWindow(stop)}</Text>
              {` · ${facts.filter(Boolean).join(' · ')}`}
            </Text>
            <TaskMarks task={task} />
          </View>
          <Text variant="secondary" numberOfLines={lines} style={styles.notes}>
            {notes || task.title}
          </Text>
        </Card>
        <View style={styles.shortcuts}>
          {shortcuts.map(({ title, icon, onPress }) => (
            <IconButton
              key={title}
              variant="circled"
              icon={icon}
              label={title}
              color={colors.accent}
              onPress={onPress}
            />
          ))}
        </View>
      </View>
      <ChangesNotice task={task} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  facts: { gap: space.xs, paddingRight: sizes.target - space.sm },
  notes: { marginTop: space.xs },
  // Over the card and not in it, since a button may hold no other.
  shortcuts: { position: 'absolute', top: space.xs, right: space.xs },
});
