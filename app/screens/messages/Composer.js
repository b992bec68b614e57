import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Chip from '../../components/ui/Chip';
import Field from '../../components/forms/Field';
import { FieldError } from '../../components/forms/FieldFrame';
import IconButton from '../../components/ui/IconButton';
import LocalImage from '../../components/media/LocalImage';
import Row from '../../components/ui/Row';
import { radii, sizes, space } from '../../constants/theme';
import { useMessageDraft } from '../../services/messageDraft.service';
import { useTask } from '../../services/tasks.service';
import TaskLinkSheet from './TaskLinkSheet';

/** `taskId` is the task that the thread was opened from: the first message links to it. */
export default function Composer({ threadId, taskId }) {
  const { draft, problem, change, send, pickPhoto, removePhoto } = useMessageDraft(threadId);
  const [choosingTask, setChoosingTask] = useState(false);
  const link = ({ id, title }) => change({ task: { id, title } });

  const openedFrom = useTask(taskId).data;
  const linkOpenedFrom = useEffectEvent(() => openedFrom && link(openedFrom));
  useEffect(() => void linkOpenedFrom(), [openedFrom?.id]);

  // A phone’s input grows by itself; a browser’s has to be told.
  const height = Platform.OS === 'web' && {
    rows: Math.min(5, draft.text.split('\n').length + Math.floor(draft.text.length / 60)),
  };

  // At a desk Enter sends and Shift+Enter breaks the line.
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {draft.file || draft.task ? (
        <Row wrap>
          {draft.file && <LocalImage file={draft.file} label="Photo to send" style={styles.preview} />}
          {draft.file && <Chip removable label="Photo" onPress={removePhoto} />}
          {draft.task && (
            <Chip
              removable
              icon="cube-outline"
              label={draft.task.title}
              onPress={() => change({ task: null })}
            />
          )}
        </Row>
      ) : null}
      <FieldError error={problem} />
      <Row gap={0} style={styles.line}>
        <IconButton icon="image-outline" label="Attach a photo" onPress={pickPhoto} />
        <IconButton icon="cube-outline" label="Link a task" onPress={() => setChoosingTask(true)} />
        <Field
          label="Message"
          hideLabel
          placeholder="Message"
          multiline
          value={draft.text}
          onChange={(text) => change({ text })}
          onKeyPress={sendOnEnter}
          style={styles.field}
          inputStyle={styles.input}
          {...height}
        />
        <IconButton
          variant="accent"
          icon="send"
          label="Send"
          disabled={!draft.text.trim() && !draft.file}
          onPress={send}
        />
      </Row>
      {choosingTask && (
        <TaskLinkSheet driverId={threadId} onPick={link} onClose={() => setChoosingTask(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end', marginLeft: -space.lg, marginRight: -space.sm },
  field: { flex: 1, marginRight: space.sm },
  input: { minHeight: sizes.target, maxHeight: 132 },
  preview: { width: sizes.target, height: sizes.target, borderRadius: radii.control },
});
