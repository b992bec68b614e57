import { createDrawerNavigator } from '@react-navigation/drawer';
import { isAdmin } from '../../domain/access';
import useIsWide from '../components/useIsWide';
import { colors } from '../constants/theme';
import Admin from '../screens/admin/Admin';
import History from '../screens/history/History';
import Messages from '../screens/messages/Messages';
import Settings from '../screens/settings/Settings';
import { useAccount } from '../stores/session';
import HomeTabs from './HomeTabs';
import Menu from './Menu';

const Drawer = createDrawerNavigator();

export default function HomeDrawer() {
  const wide = useIsWide();
  const account = useAccount();
  return (
    <Drawer.Navigator
      backBehavior="history"
      drawerContent={(drawer) => <Menu {...drawer} rail={wide} />}
      screenOptions={{
        headerShown: false,
        drawerPosition: 'right',
        drawerType: wide ? 'permanent' : 'front',
        overlayColor: colors.scrim,
        drawerStyle: {
          width: wide ? 88 : 280,
          backgroundColor: colors.page,
          borderTopLeftRadius: 0,
          borderBottomLeftRadius: 0,
          borderLeftWidth: 1,
          borderLeftColor: wide ? colors.border : colors.accentRule,
        },
      }}
    >
      <Drawer.Screen name="Tabs" component={HomeTabs} options={{ title: 'Tasks' }} />
      <Drawer.Screen name="Messages" component={Messages} />
      <Drawer.Screen name="History" component={History} />
      <Drawer.Screen name="Settings" component={Settings} />
      {isAdmin(account) && <Drawer.Screen name="Admin" component={Admin} />}
    </Drawer.Navigator>
  );
}
