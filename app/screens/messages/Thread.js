import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import QueryState, { Loading } from '../../components/ui/QueryState';
import Screen from '../../components/frame/Screen';
import { space } from '../../constants/theme';
import { threadTitle, useMarkRead, useMessages, useThreads } from '../../services/messages.service';
import { useAccount } from '../../stores/session';
import Bubble from './Bubble';
import Composer from './Composer';

function Conversation({ query, messages }) {
  const list = useRef(null);
  const queuedId = messages[0].action?.id;
  useEffect(() => {
    if (queuedId) list.current.scrollToOffset({ offset: 0 });
  }, [queuedId]);

  const loadOlder = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  const older = query.isFetchingNextPage ? (
    <Loading />
  ) : (
    <Button variant="link" title="Earlier messages" onPress={loadOlder} />
  );
  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={messages}
      keyExtractor={(message) => message.clientId ?? message.id}
      renderItem={({ item }) => <Bubble message={item} />}
      onEndReached={() => query.isError || loadOlder()}
      ListFooterComponent={query.hasNextPage ? older : null}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

export default function Thread({ route }) {
  const { driverId, taskId } = route.params;
  const account = useAccount();
  const thread = useThreads().data?.find(({ id }) => id === driverId);
  const { query, messages } = useMessages(driverId);
  useMarkRead(driverId, useIsFocused() && Boolean(query.data));
  const refused = query.error && !query.error.transient;
  return (
    <Screen
      title={threadTitle(thread, account)}
      scroll={false}
      footer={!refused && <Composer threadId={driverId} taskId={taskId} />}
    >
      {messages.length > 0 ? (
        <Conversation query={query} messages={messages} />
      ) : (
        <QueryState query={query}>
          <EmptyState icon="chatbubble-outline" title="No messages yet" hint="Write the first one below." />
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
