import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAdmin } from '../../../domain/accounts/access';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import CountBadge from '../../components/ui/CountBadge';
import EmptyState from '../../components/ui/EmptyState';
import List from '../../components/ui/List';
import ListCard from '../../components/ui/ListCard';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/frame/Screen';
import Text from '../../components/ui/Text';
import { momentWords } from '../../components/ui/words';
import { colors, space } from '../../constants/theme';
import { useOfficeParts } from '../../stores/officeParts';
import { goTo } from '../../services/navigation.service';
import { threadTitle, useThreads } from '../../services/messages.service';
import { useAccount } from '../../stores/session';

function ThreadCard({ thread }) {
  const account = useAccount();
  const { id, unread, lastMessage } = thread;
  const title = threadTitle(thread, account);
  const former = thread.active === false;
  const prefix = lastMessage?.senderId === account.userId ? 'You: ' : '';
  return (
    <ListCard
      title={former ? `${title} (former driver)` : title}
      detail={lastMessage ? prefix + lastMessage.text : 'No messages yet'}
      color={unread ? colors.accent : undefined}
      leading={<Avatar name={title} color={former ? colors.controlBorder : colors.accent} />}
      trailing={
        lastMessage && (
          <View style={styles.when}>
            <Text variant="caption">{momentWords(lastMessage.sentAt)}</Text>
            <CountBadge count={unread} label={`${unread} unread`} />
          </View>
        )
      }
      onPress={() => goTo('Thread', { driverId: id })}
    />
  );
}

export default function Messages() {
  const account = useAccount();
  const office = useOfficeParts();
  const threads = useThreads();
  const [broadcasting, setBroadcasting] = useState(false);
  const invite = isAdmin(account) && {
    title: 'Invite a driver',
    onPress: () => goTo('Admin', { section: 'people' }),
  };
  const broadcast = office && threads.data?.length > 0 && (
    <Button icon="megaphone-outline" title="Message several drivers" onPress={() => setBroadcasting(true)} />
  );
  return (
    <Screen title="Messages" scroll={false} footer={broadcast}>
      <QueryState query={threads}>
        {(items) => (
          <List
            data={items}
            renderItem={({ item }) => <ThreadCard thread={item} />}
            onRefresh={threads.refetch}
            empty={
              <EmptyState
                icon="chatbubbles-outline"
                title="No drivers yet"
                hint="Each driver gets a thread here."
                action={invite}
              />
            }
          />
        )}
      </QueryState>
      {broadcasting && <office.BroadcastSheet onClose={() => setBroadcasting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  when: { alignItems: 'flex-end', gap: space.xs },
});
