import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOpen, STATUS_LABELS } from '../../../../domain/tasks/statuses';
import StopNumber from '../../../components/rounds/StopNumber';
import { formatDistance } from '../../../components/tasks/formatting';
import PendingMark from '../../../components/tasks/PendingMark';
import { WarningMarks } from '../../../components/tasks/TaskMarks';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import Stretch from '../../../components/ui/Stretch';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import useRoom from '../../../components/ui/useRoom';
import { colors, sizes, space, statusLooks } from '../../../constants/theme';
import { useEstimate } from '../../../services/estimates.service';
import { goTo } from '../../../services/navigation.service';
import { RISKS, stopWindow } from './stopWords';

export const openStop = ({ id }) => goTo('TaskDetail', { taskId: id });

function StopRow({ stop, distanceKm }) {
  const { task } = stop;
  const look = statusLooks[task.status];
  const risk = RISKS[useEstimate(isOpen(task) && task.id)?.risk];
  const lines = useRoom().large ? 3 : 1;
  return (
    <Touchable testID="stop" onPress={() => openStop(stop)} style={styles.row}>
      <StopNumber number={stop.number} look={look} />
      <View style={styles.words}>
        <Row wrap style={styles.line}>
          <Stretch least={90}>
            <Text variant="strong" numberOfLines={lines}>
              {task.customerName}
            </Text>
          </Stretch>
          {task.priority === 'high' && <Icon name="flag" size={14} label="High priority" />}
          {risk && <Icon name="alarm-outline" size={14} {...risk} />}
          <Text variant="secondary" color={risk?.color}>
            {stopWindow(stop)}
          </Text>
        </Row>
        <Row wrap style={styles.line}>
          <Stretch least={90}>
            <Text variant="caption" color={colors.secondary} numberOfLines={lines}>
              {task.address}
            </Text>
          </Stretch>
          {task.pending ? <PendingMark /> : null}
          <Icon name={look.icon} size={14} color={look.text} label={STATUS_LABELS[task.status]} />
          <Text variant="caption" color={look.text}>
            {isOpen(task) ? formatDistance(distanceKm, task.approximate) : STATUS_LABELS[task.status]}
          </Text>
        </Row>
        <Row wrap>
          <WarningMarks task={task} />
        </Row>
      </View>
    </Touchable>
  );
}

export default memo(StopRow);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 3,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  words: { flex: 1 },
  line: { rowGap: 0, columnGap: space.xs },
});
