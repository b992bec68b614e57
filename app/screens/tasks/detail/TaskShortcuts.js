import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isAdmin } from '../../../../domain/accounts/access';
import { canBeErased } from '../../../../domain/erasing/rules';
import { isTooOldForLink } from '../../../../domain/links/life';
import { allows } from '../../../../domain/tasks/transitions';
import showDirections from '../../../components/tasks/showDirections';
import { diallerFor } from '../../../components/accounts/dialler';
import IconDisc from '../../../components/ui/IconDisc';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { colors, sizes, space } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import { useAccount } from '../../../stores/session';
import { serverNow } from '../../../sync/core/clock';
import LinkDialog from '../../links/LinkDialog';

export function shortcutsFor(task, { dispatching, administering, readOnly }) {
  const { id: taskId, assigneeId: driverId, customerPhone, acceptedAt, finishedAt } = task;
  const call = diallerFor(customerPhone);
  return [
    {
      title: 'Navigate',
      icon: 'navigate',
      shown: !dispatching && !readOnly && !task.erasedAt,
      onPress: () => showDirections(task),
    },
    {
      title: 'Call',
      icon: 'call',
      shown: call && !readOnly,
      onPress: call,
    },
    {
      title: 'Message',
      icon: 'chatbubble',
      shown: driverId && !readOnly && !task.erasedAt,
      onPress: () => goTo('Thread', { driverId, taskId }),
    },
    {
      title: 'Route driven',
      icon: 'trail-sign',
      shown: dispatching && acceptedAt && finishedAt,
      onPress: () => goTo('Trail', { driverId, taskId, from: acceptedAt, to: finishedAt }),
    },
    {
      title: 'Edit',
      icon: 'create',
      shown: dispatching && !readOnly && allows(task, 'edit'),
      onPress: () => goTo('TaskEditor', { taskId }),
    },
    {
      title: 'Duplicate',
      icon: 'copy',
      shown: dispatching && !task.erasedAt,
      onPress: () => goTo('TaskEditor', { copyOf: taskId }),
    },
    {
      title: 'Erase',
      icon: 'trash',
      shown: administering && canBeErased(task),
      onPress: () => goTo('EraseTask', { taskId }),
    },
  ].filter(({ shown }) => shown);
}

function hasLink(task, { dispatching, readOnly }) {
  if (task.erasedAt || isTooOldForLink(task, serverNow())) return false;
  return readOnly ? task.status === 'completed' : dispatching || task.status !== 'offered';
}

export default function TaskShortcuts({ task, ...viewer }) {
  const [linking, setLinking] = useState(false);
  const administering = isAdmin(useAccount());
  const shortcuts = shortcutsFor(task, { ...viewer, administering });
  if (hasLink(task, viewer))
    shortcuts.push({ title: 'Share link', icon: 'link', onPress: () => setLinking(true) });
  if (shortcuts.length === 0) return null;
  return (
    <Row wrap gap={space.xs} style={styles.row}>
      {shortcuts.map(({ icon, title, onPress }) => (
        <Touchable key={title} aria-label={title} onPress={onPress} style={styles.shortcut}>
          <IconDisc name={icon} size={sizes.target} ground={colors.accentFaint} />
          <Text variant="caption" color={colors.text}>
            {title}
          </Text>
        </Touchable>
      ))}
      {linking && (
        <LinkDialog taskId={task.id} canEnd={viewer.dispatching} onClose={() => setLinking(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-around' },
  shortcut: { alignItems: 'center', gap: space.xs, minWidth: sizes.target },
});
