import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Avatar from '../components/ui/Avatar';
import CountBadge from '../components/ui/CountBadge';
import Icon from '../components/ui/Icon';
import Logo from '../components/ui/Logo';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import { unreadLabel } from '../components/ui/words';
import { ROLE_LABELS } from '../constants/roles';
import { colors, radii, space } from '../constants/theme';
import SignOutDialog from '../screens/accounts/settings/SignOutDialog';
import { useMe } from '../services/me.service';
import { useUnreadCount } from '../services/messages.service';
import { useHomeScreens } from './homeScreens';

function MenuLink({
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

/** A full menu in a phone's drawer, or a narrow `rail` beside a wide screen. */
export default function Menu({ current, onChoose, rail, hidden }) {
  const { sections } = useHomeScreens();
  const insets = useSafeAreaInsets();
  const unread = useUnreadCount();
  const [signingOut, setSigningOut] = useState(false);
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
      {sections.map(({ name, icon, title }) => (
        <MenuLink
          key={name}
          {...{ rail, icon, title }}
          count={name === 'Messages' ? unread : 0}
          current={name === current}
          onPress={() => onChoose(name)}
        />
      ))}
      <View style={styles.grow} />
      <MenuLink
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
