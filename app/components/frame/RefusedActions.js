import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useActionControls, usePendingActions } from '../../services/queue.service';
import { useDriverTasks } from '../../services/tasks.service';
import Notice from '../ui/Notice';
import Sheet from '../overlays/Sheet';

export function RefusedAction({ action }) {
  const { labelOf, canDismiss, canRetry, dismiss, retry } = useActionControls();
  return (
    <Notice
      tone="danger"
      title={`Not sent: ${labelOf(action)}`}
      message={action.refusal.message}
      {...(canDismiss(action)
        ? { onDismiss: () => dismiss(action.id) }
        : canRetry(action) && { action: { title: 'Try again', onPress: () => retry(action.id) } })}
    />
  );
}

/** What the server refused for good, where no task in the list is left to show it. */
export default function RefusedActions() {
  const [reviewing, setReviewing] = useState(false);
  const shownOnTasks = (useDriverTasks().data ?? []).flatMap((task) => task.refusals ?? []);
  const refused = usePendingActions().filter((action) => action.refusal && !shownOnTasks.includes(action));
  if (refused.length === 0) {
    if (reviewing) setReviewing(false);
    return null;
  }
  return (
    <View style={styles.place}>
      {refused.length === 1 && !reviewing ? (
        <RefusedAction action={refused[0]} />
      ) : (
        <Notice
          tone="danger"
          title={`Not sent: ${refused.length} of your actions`}
          action={{ title: 'See why', onPress: () => setReviewing(true) }}
        />
      )}
      <Sheet visible={reviewing} title="Not sent" onClose={() => setReviewing(false)}>
        {refused.map((action) => (
          <RefusedAction key={action.id} action={action} />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
