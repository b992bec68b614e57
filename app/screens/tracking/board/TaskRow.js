import { StyleSheet, View } from 'react-native';
import { isFinished } from '../../../../domain/tasks/statuses.js';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import StatusPill from '../../../components/tasks/StatusPill';
import { formatDistance, formatWindow, stepProgress } from '../../../components/tasks/formatting';
import { colors, radii, space, statusLooks } from '../../../constants/theme';
import Outcome from './Outcome';
import ToneLine from './ToneLine';
import { rowStyles } from './rowStyles';
import useStackedRows from './useStackedRows';

/** A task on a phone, in four lines of fixed height, or more when stacked: what, where, who and when, and how it is going. */
export default function TaskRow({ task, number, reference, recipient, distanceKm, selected, onPress }) {
  const progress = task.acceptedAt && !isFinished(task) && stepProgress(task);
  const stacked = useStackedRows();
  const pill = <StatusPill status={task.status} />;
  return (
    <Touchable
      testID="task-card"
      aria-current={selected || undefined}
      onPress={() => onPress(task)}
      style={[rowStyles.row, styles.row, selected && rowStyles.selected]}
    >
      <View style={[styles.stripe, { backgroundColor: statusLooks[task.status].color }]} />
      {stacked && <Row>{pill}</Row>}
      <Row gap={6}>
        {number && <Text variant="secondary">{number}.</Text>}
        {task.priority === 'high' && (
          <Icon name="flag" size={14} color={colors.accent} label="High priority" />
        )}
        <Text variant="strong" numberOfLines={stacked ? 2 : 1} style={rowStyles.fills}>
          {task.title}
        </Text>
        {!stacked && pill}
      </Row>
      <Text variant="caption" color={colors.secondary} numberOfLines={stacked ? 2 : 1}>
        {[reference, task.customerName, task.address].filter(Boolean).join(' · ')}
      </Text>
      <Row spread wrap={stacked} style={styles.parts}>
        <ToneLine
          icon={task.assigneeId || !task.groupId ? 'person-outline' : 'people-outline'}
          text={recipient}
        />
        <Text variant="caption" numberOfLines={1} style={!stacked && styles.window}>
          {formatWindow(task).replace('Today, ', '')}
        </Text>
      </Row>
      <Row wrap={stacked} style={styles.parts}>
        <Row wrap={stacked} style={[styles.parts, stacked ? rowStyles.wholeLine : rowStyles.fills]}>
          <Outcome task={task} />
        </Row>
        {distanceKm !== undefined && (
          <ToneLine firm icon="navigate-outline" text={formatDistance(distanceKm, task.approximate)} />
        )}
        {progress ? (
          <ToneLine firm icon="checkbox-outline" text={progress} />
        ) : (
          !stacked && <Text variant="caption"> </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingLeft: space.lg, overflow: 'hidden', borderRadius: radii.control },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  parts: { rowGap: space.xs },
  window: { flexShrink: 0, maxWidth: '65%' },
});
