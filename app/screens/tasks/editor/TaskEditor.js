import { useState } from 'react';
import { allows } from '../../../../domain/tasks/transitions';
import EmptyState from '../../../components/ui/EmptyState';
import QueryState from '../../../components/ui/QueryState';
import Screen from '../../../components/frame/Screen';
import { useTask } from '../../../services/tasks.service';
import { serverNow } from '../../../sync/core/clock';
import EditorForm from './EditorForm';
import { blankValues, copiedValues, valuesOf } from './taskForm';

const COMPLETED = { title: 'This task is completed', hint: 'It can be duplicated, but not edited.' };
const ERASED = { title: 'This task was erased', hint: 'Make a new task in its place.' };

function FromTask({ sourceId, copying }) {
  const query = useTask(sourceId);
  const title = copying ? 'Duplicate task' : 'Edit task';
  // Once the form is open it stays, whatever happens to the task, so that nothing typed is lost.
  const [opened, setOpened] = useState(null);
  const isErased = query.data?.erasedAt;
  if (!opened && query.data && !isErased && (copying || allows(query.data, 'edit'))) setOpened(query.data);

  if (opened && copying)
    return <EditorForm title={title} initialValues={copiedValues(opened, serverNow())} />;
  if (opened)
    return <EditorForm title={title} initialValues={valuesOf(opened)} task={query.data ?? opened} />;
  return (
    <Screen title={title}>
      <QueryState query={query}>
        <EmptyState icon="lock-closed-outline" {...(isErased ? ERASED : COMPLETED)} />
      </QueryState>
    </Screen>
  );
}

export default function TaskEditor({ route }) {
  const { taskId, copyOf } = route.params ?? {};
  const sourceId = taskId ?? copyOf;
  if (!sourceId) return <EditorForm title="New task" initialValues={blankValues(serverNow())} />;
  return <FromTask key={`${taskId} ${copyOf}`} sourceId={sourceId} copying={!taskId} />;
}
