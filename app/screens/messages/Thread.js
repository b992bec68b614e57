import EmptyState from '../../components/ui/EmptyState';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/frame/Screen';
import Text from '../../components/ui/Text';
import { threadTitle, useMessages, useThread } from '../../services/messages.service';
import { useAccount } from '../../stores/session';
import Composer from './Composer';
import Conversation from './Conversation';

export default function Thread({ route }) {
  const { driverId, taskId } = route.params;
  const account = useAccount();
  const thread = useThread(driverId);
  const { query, messages } = useMessages(driverId);
  const refused = query.error && !query.error.transient;
  const footer =
    thread?.active === false ? (
      <Text variant="secondary" center>
        {thread.driverName} is no longer an active driver.
      </Text>
    ) : (
      <Composer threadId={driverId} taskId={taskId} />
    );
  return (
    <Screen title={threadTitle(thread, account)} scroll={false} footer={!refused && footer}>
      {messages.length > 0 ? (
        <Conversation threadId={driverId} query={query} messages={messages} />
      ) : (
        <QueryState query={query}>
          <EmptyState icon="chatbubble-outline" title="No messages yet" hint="Write the first one below." />
        </QueryState>
      )}
    </Screen>
  );
}
