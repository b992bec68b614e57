import { useDrawerStatus } from '@react-navigation/drawer';
import { useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Avatar from '../components/Avatar';
import CountBadge from '../components/CountBadge';
import Icon from '../components/Icon';
import Logo from '../components/Logo';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { unreadLabel } from '../components/words';
import { ROLE_LABELS } from '../constants/roles';
import { colors, radii, space } from '../constants/theme';
import SignOutDialog from '../screens/settings/SignOutDialog';
import { useMe } from '../services/me.service';
import { useUnreadCount } from '../services/messages.service';

const ICONS = {
  Tabs: 'grid-outline',
  Messages: 'chatbubbles-outline',
  History: 'time-outline',
  Settings: 'settings-outline',
  Admin: 'shield-checkmark-outline',
};

function MenuItem({
  icon,
  title,
  count,
  current,
  rail,
  color = current ? colors.accent : colors.text,
  onPress,
}) {
  return (
    <Touchable
      aria-label={unreadLabel(title, count)}
      aria-current={current ? 'page' : undefined}
      onPress={onPress}
      style={[rail ? styles.railItem : styles.item, current && styles.current]}
    >
      <Icon name={icon} size={22} color={color === colors.text && !rail ? colors.accent : color} />
      <Text variant={rail ? 'caption' : 'button'} color={color} style={!rail && styles.grow}>
        {title}
      </Text>
      <CountBadge count={count} style={rail && styles.railCount} />
    </Touchable>
  );
}

function Identity() {
  const me = useMe().data;
  return (
    <View style={styles.identity}>
      <Avatar name={me?.displayName} size={56} />
      <View>
        <Text variant="button">{me?.displayName}</Text>
        <Text variant="caption">{ROLE_LABELS[me?.role]}</Text>
      </View>
    </View>
  );
}

/** The drawer's content: a full menu on a phone, a narrow `rail` beside a wide screen. */
export default function Menu({ state, descriptors, navigation, rail }) {
  const insets = useSafeAreaInsets();
  const unread = useUnreadCount();
  const [signingOut, setSigningOut] = useState(false);
  // A browser's closed drawer is only off screen, where the Tab key would still find it.
  const hidden = useDrawerStatus() === 'closed' && !rail && Platform.OS === 'web';
  return (
    <ScrollView
      role="navigation"
      aria-label="Menu"
      style={hidden && styles.hidden}
      contentContainerStyle={[
        styles.menu,
        { paddingTop: insets.top + space.sm, paddingBottom: insets.bottom + space.sm },
      ]}
    >
      {rail ? (
        <View style={styles.logo}>
          <Logo size={36} />
        </View>
      ) : (
        <Identity />
      )}
      {state.routes.map(({ key, name }, index) => (
        <MenuItem
          key={key}
          rail={rail}
          icon={ICONS[name]}
          title={descriptors[key].options.title ?? name}
          count={name === 'Messages' ? unread : 0}
          current={index === state.index}
          onPress={() => {
            navigation.navigate(name);
            navigation.closeDrawer();
          }}
        />
      ))}
      <View style={styles.grow} />
      <MenuItem
        rail={rail}
        icon="log-out-outline"
        title="Sign out"
        color={colors.danger}
        onPress={() => setSigningOut(true)}
      />
      {signingOut && <SignOutDialog onClose={() => setSigningOut(false)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 1, gap: space.xs, paddingHorizontal: 6 },
  hidden: { display: 'none' },
  grow: { flex: 1 },
  logo: { alignItems: 'center', paddingVertical: space.sm },
  identity: {
    gap: space.md,
    padding: space.lg,
    marginBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.accentRule,
  },
  item: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radii.control,
  },
  railItem: {
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.control,
  },
  railCount: { position: 'absolute', top: space.xs, right: space.md },
  current: { backgroundColor: colors.banner },
});
