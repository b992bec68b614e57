import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import Icon from '../../components/ui/Icon';
import LocalImage from '../../components/media/LocalImage';
import PhotoViewer from '../../components/media/PhotoViewer';
import RemoteImage from '../../components/media/RemoteImage';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import { momentWords } from '../../components/ui/words';
import { colors, radii, space } from '../../constants/theme';
import { goTo } from '../../services/navigation.service';
import { isFromOwnSide } from '../../sync/messages/cache';
import { useActionControls } from '../../services/queue.service';
import { useAccount } from '../../stores/session';

const LATE_MS = 60_000;

function timeWords({ sentAt, writtenAt = sentAt }) {
  if (Date.parse(sentAt) - Date.parse(writtenAt) < LATE_MS) return momentWords(sentAt);
  return `Written ${momentWords(writtenAt)} · sent ${momentWords(sentAt)}`;
}

function tickOf({ action, readAt }) {
  if (action?.refusal) return { name: 'alert-circle', label: 'Not sent', color: colors.danger };
  if (action) return { name: 'time-outline', label: 'Waiting to send', color: colors.label };
  if (readAt) return { name: 'checkmark-done', label: 'Read', color: colors.accent };
  return { name: 'checkmark', label: 'Sent', color: colors.label };
}

function Photo({ mediaKey, file }) {
  const [viewing, setViewing] = useState(false);
  return (
    <>
      <Touchable aria-label="Open photo" onPress={() => setViewing(true)}>
        {file ? (
          <LocalImage file={file} style={styles.photo} />
        ) : (
          <RemoteImage thumb mediaKey={mediaKey} style={styles.photo} />
        )}
      </Touchable>
      {viewing && <PhotoViewer photos={[file ? { file } : { mediaKey }]} onClose={() => setViewing(false)} />}
    </>
  );
}

function Refusal({ action }) {
  const { retry, dismiss } = useActionControls();
  return (
    <>
      <Text variant="caption" role="alert" color={colors.danger}>
        {action.refusal.message}
      </Text>
      <Row wrap>
        <Button compact variant="secondary" title="Try again" onPress={() => retry(action.id)} />
        <Button compact variant="dangerOutline" title="Discard" onPress={() => dismiss(action.id)} />
      </Row>
    </>
  );
}

export default memo(function Bubble({ message }) {
  const account = useAccount();
  const { senderId, senderName, text, photoKey, file, taskId, taskTitle, action } = message;
  const ownSide = isFromOwnSide(message, account);
  return (
    <View style={[styles.bubble, ownSide ? styles.own : styles.theirs]}>
      {senderId !== account.userId && senderId !== message.threadId && (
        <Text variant="caption" color={colors.accent}>
          {senderName}
        </Text>
      )}
      {photoKey || file ? <Photo mediaKey={photoKey} file={file} /> : null}
      <Text selectable style={styles.text}>
        {text}
      </Text>
      {taskId ? (
        <Chip
          icon="cube-outline"
          label={taskTitle ?? 'Task'}
          onPress={() => goTo('TaskDetail', { taskId })}
          style={styles.link}
        />
      ) : null}
      {action?.refusal && <Refusal action={action} />}
      <Row gap={space.xs} style={styles.when}>
        <Text variant="caption" style={styles.time}>
          {timeWords(message)}
        </Text>
        {ownSide && <Icon size={16} {...tickOf(message)} />}
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    gap: space.xs,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    backgroundColor: colors.panel,
    borderColor: colors.accentRule,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    backgroundColor: colors.card,
    borderColor: colors.border,
  },
  text: { fontSize: 16, lineHeight: 22 },
  photo: { width: 210, height: 158, marginTop: space.xs, borderRadius: radii.control },
  link: { alignSelf: 'flex-start' },
  time: { flexShrink: 1 },
  when: { maxWidth: '100%', alignSelf: 'flex-end' },
});
