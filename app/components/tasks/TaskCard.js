import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, statusLooks } from '../../constants/theme';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import LabelledValue from '../ui/LabelledValue';
import Row from '../ui/Row';
import Text from '../ui/Text';
import useRoom from '../ui/useRoom';
import { formatDistance, formatWindow, stepProgress } from './formatting';
import TaskMarks from './TaskMarks';

function Fact({ icon, label, style, children }) {
  return (
    <Row gap={space.xs + 2} style={[styles.shrinks, style]}>
      <Icon name={icon} size={16} color={colors.label} label={label} />
      <Text variant="secondary" style={styles.shrinks}>
        {children}
      </Text>
    </Row>
  );
}

/**
 * `distanceKm` is left out to show none, and null to show a dash. `children` are further lines, and
 * `footer` holds buttons, outside the part that opens the task.
 */
function TaskCard({ task, distanceKm, onPress, compact, footer, children }) {
  const progress = stepProgress(task);
  const { large } = useRoom();
  const lines = (usual) => (large ? usual * 2 : usual);
  const distance = distanceKm !== undefined && (
    <Fact icon="navigate-outline" label="Distance" style={styles.distance}>
      {formatDistance(distanceKm, task.approximate)}
    </Fact>
  );
  return (
    <Card
      testID="task-card"
      color={statusLooks[task.status].color}
      onPress={onPress && (() => onPress(task))}
      footer={footer}
    >
      <Row spread style={styles.top}>
        <TaskMarks task={task} />
        {!large && distance}
      </Row>
      {compact ? (
        <View style={styles.brief}>
          <Text variant="strong" numberOfLines={lines(1)}>
            {task.title}
          </Text>
          <Text variant="secondary" numberOfLines={lines(2)}>
            {task.customerName} · {task.address}
          </Text>
        </View>
      ) : (
        <>
          <Text variant="button" numberOfLines={lines(2)}>
            {task.title}
          </Text>
          <LabelledValue
            icon="person-outline"
            label="Customer"
            value={task.customerName}
            numberOfLines={lines(1)}
          />
          <LabelledValue
            icon="location-outline"
            label="Address"
            value={task.address}
            numberOfLines={lines(2)}
          />
        </>
      )}
      <Row spread wrap style={!compact && styles.ruled}>
        <Fact icon="calendar-outline" label="Time window">
          {formatWindow(task)}
        </Fact>
        {large && distance}
        {progress && (
          <Fact icon="checkbox-outline" label="Steps done">
            {progress}
          </Fact>
        )}
      </Row>
      {children}
    </Card>
  );
}

export default memo(TaskCard);

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  top: { alignItems: 'flex-start' },
  distance: { flexShrink: 0, minHeight: 24 },
  brief: { gap: 2 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: space.md },
});
