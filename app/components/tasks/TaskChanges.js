import { nameChanges } from '../../../domain/tasks/changes';
import { useUnreadChanges } from '../../services/taskChanges.service';
import Notice from '../ui/Notice';
import Pill from '../ui/Pill';
import { formatWindow } from './formatting';

const ICON = 'create-outline';
const WORDINGS = { address: ({ address }) => address, window: formatWindow };

function describe(task, change) {
  const wording = WORDINGS[change.detail];
  const name = nameChanges([change]);
  return wording ? `${name}: ${wording(task)} (was ${wording(change.was)})` : name;
}

export function ChangedMark({ task }) {
  return useUnreadChanges(task).unread.length > 0 && <Pill label="Changed" icon={ICON} tone="info" />;
}

/** Shows a driver what the office changed, until they say that they have read it. */
export function ChangesNotice({ task }) {
  const { unread, markRead } = useUnreadChanges(task);
  if (unread.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={ICON}
      title="The office changed this task"
      message={unread.map((change) => describe(task, change)).join('\n')}
      action={{ title: 'I have read this', onPress: markRead }}
    />
  );
}
