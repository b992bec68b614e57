import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLAG_LABELS } from '../../../../domain/proofs/flags.js';
import { recordsInReview } from '../../../../domain/tasks/lateRecords.js';
import { isFinished } from '../../../../domain/tasks/statuses.js';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import StatusPill from '../../../components/tasks/StatusPill';
import { formatDistance, formatWindow, stepProgress } from '../../../components/tasks/formatting';
import { uncompletedReason } from '../../../components/tasks/outcome';
import { momentWords } from '../../../components/ui/words';
import { colors, radii, space, statusLooks } from '../../../constants/theme';
import Outlook from './Outlook';
import ToneLine from './ToneLine';
import { taskWarning } from './liveText';
import { rowStyles } from './rowStyles';
import useStackedRows from './useStackedRows';

function Outcome({ task }) {
  const reason = uncompletedReason(task);
  if (task.proofsInReview > 0)
    return <ToneLine tone="warning" icon="images-outline" text="Proof to review" />;
  if (recordsInReview(task).length > 0)
    return <ToneLine tone="warning" icon="document-text-outline" text="Driver’s record to review" />;
  if (task.withdrawnAt) return <ToneLine icon="archive-outline" text="Withdrawn" />;
  if (reason) return <ToneLine tone="danger" icon="chatbox-ellipses-outline" text={reason} />;
  if (task.needsAction) return <ToneLine tone="danger" icon="person-add-outline" text="Needs a driver" />;
  if (task.status === 'draft') return <ToneLine icon="paper-plane-outline" text="Not sent out" />;
  if (!isFinished(task) || !task.proofCount) return <Outlook task={task} />;
  const flags = task.proofFlags.map((flag) => FLAG_LABELS[flag]).join(', ');
  const late = taskWarning(task);
  return (
    <>
      <ToneLine firm tone="success" icon="images-outline" text={`Proof ${momentWords(task.finishedAt)}`} />
      {late && <ToneLine firm={Boolean(flags)} {...late} />}
      {flags ? <ToneLine tone="warning" icon="flag-outline" text={flags} /> : null}
    </>
  );
}

/** A task in four lines of fixed height, or more when stacked: what, where, who and when, and how it is going. */
function TaskRow({ task, recipient, distanceKm, selected, onPress, tabIndex }) {
  const progress = task.acceptedAt && !isFinished(task) && stepProgress(task);
  const stacked = useStackedRows();
  const pill = <StatusPill status={task.status} />;
  return (
    <Touchable
      testID="task-card"
      aria-current={selected || undefined}
      tabIndex={tabIndex}
      onPress={() => onPress(task)}
      style={[rowStyles.row, styles.row, selected && rowStyles.selected]}
    >
      <View style={[styles.stripe, { backgroundColor: statusLooks[task.status].color }]} />
      {stacked && <Row>{pill}</Row>}
      <Row gap={6}>
        {task.priority === 'high' && (
          <Icon name="flag" size={14} color={colors.accent} label="High priority" />
        )}
        <Text variant="strong" numberOfLines={stacked ? 2 : 1} style={rowStyles.fills}>
          {task.title}
        </Text>
        {!stacked && pill}
      </Row>
      <Text variant="caption" color={colors.secondary} numberOfLines={stacked ? 2 : 1}>
        {task.customerName} · {task.address}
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

export default memo(TaskRow);

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingLeft: space.lg, overflow: 'hidden', borderRadius: radii.control },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  parts: { rowGap: space.xs },
  window: { flexShrink: 0, maxWidth: '65%' },
});
