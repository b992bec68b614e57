import { DrawerActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { goTo } from '../../services/navigation.service';
import { useOrg } from '../../services/directory.service';
import { useMe } from '../../services/me.service';
import { useUnreadCount } from '../../services/messages.service';
import { useAccount } from '../../stores/session';
import Avatar from '../ui/Avatar';
import ConnectionStrip from './ConnectionStrip';
import IconButton from '../ui/IconButton';
import RefusedActions from './RefusedActions';
import Row from '../ui/Row';
import Text from '../ui/Text';
import useIsWide from '../ui/useIsWide';
import useRoom from '../ui/useRoom';
import { unreadLabel } from '../ui/words';

function Shortcuts() {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  const { role, userId } = useAccount();
  // A driver has only one thread.
  const openMessages = () => (role === 'driver' ? goTo('Thread', { driverId: userId }) : goTo('Messages'));
  return (
    <>
      <IconButton
        icon="chatbubbles-outline"
        label={unreadLabel('Messages', unread)}
        count={unread}
        onPress={openMessages}
      />
      <IconButton
        icon="menu"
        label="Open menu"
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    </>
  );
}

export default function HomeHeader({ actions }) {
  const wide = useIsWide();
  const name = useMe().data?.displayName;
  const org = useOrg().data;
  const { cramped } = useRoom();
  const greeting = [!cramped && 'Hello', name?.split(' ')[0]].filter(Boolean).join(', ');
  return (
    <>
      <Row gap={0} style={styles.header}>
        <Avatar name={name} />
        <View style={styles.words}>
          <Text variant="section" aria-level={1} numberOfLines={1}>
            {greeting || 'Hello'}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {org?.name ?? ' '}
          </Text>
        </View>
        {wide && <ConnectionStrip style={styles.inline} />}
        {actions}
        {!wide && <Shortcuts />}
      </Row>
      {!wide && <ConnectionStrip />}
      <RefusedActions />
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingLeft: space.gutter, paddingRight: space.sm, paddingVertical: space.sm },
  words: { flex: 1, marginLeft: space.md },
  inline: { marginHorizontal: space.md, marginBottom: 0 },
});
