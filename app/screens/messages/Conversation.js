import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import { Loading } from '../../components/ui/QueryState';
import { countWords } from '../../components/ui/words';
import { space } from '../../constants/theme';
import { useMarkRead, useThread } from '../../services/messages.service';
import Bubble from './Bubble';

// Less than a bubble, so that the newest is in sight.
const FOOT_HEIGHT = 32;

export default function Conversation({ threadId, query, messages }) {
  const list = useRef(null);
  const [atFoot, setAtFoot] = useState(true);
  const unread = useThread(threadId)?.unread;
  useMarkRead(threadId, query.data, useIsFocused() && atFoot);

  const showNewest = () => list.current.scrollToOffset({ offset: 0 });
  const queuedId = messages[0].action?.id;
  useEffect(() => {
    if (queuedId) showNewest();
  }, [queuedId]);

  const loadOlder = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  const older = query.isFetchingNextPage ? (
    <Loading />
  ) : (
    <Button variant="link" title="Earlier messages" onPress={loadOlder} />
  );
  return (
    <>
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        data={messages}
        keyExtractor={(message) => message.clientId ?? message.id}
        renderItem={({ item }) => <Bubble message={item} />}
        onScroll={({ nativeEvent }) => setAtFoot(nativeEvent.contentOffset.y < FOOT_HEIGHT)}
        onEndReached={() => query.isError || loadOlder()}
        ListFooterComponent={query.hasNextPage ? older : null}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {unread > 0 && query.isRefetchError && (
        <Notice
          tone="warning"
          message="Some new messages could not be loaded."
          action={{ title: 'Try again', onPress: () => query.refetch() }}
          style={styles.below}
        />
      )}
      {unread > 0 && !atFoot && (
        <Button
          compact
          icon="arrow-down"
          title={countWords(unread, 'new message')}
          onPress={showNewest}
          style={styles.below}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  below: { marginHorizontal: space.gutter, marginVertical: space.sm },
});
