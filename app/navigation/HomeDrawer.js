import { createDrawerNavigator, useDrawerStatus } from '@react-navigation/drawer';
import { Platform } from 'react-native';
import useIsWide from '../components/ui/useIsWide';
import { colors } from '../constants/theme';
import { useHomeScreens } from './homeScreens';
import Menu from './Menu';

const Drawer = createDrawerNavigator();

const SLIDING = {
  drawerType: 'front',
  overlayColor: colors.scrim,
  drawerStyle: {
    width: 280,
    backgroundColor: colors.page,
    borderTopLeftRadius: 0,
    borderBottomLeftRadius: 0,
    borderLeftWidth: 1,
    borderLeftColor: colors.accentRule,
  },
};
// RailFrame has the menu then. The navigator stays, so that turning a tablet loses no screen.
const ABSENT = { drawerType: 'permanent', drawerStyle: { width: 0, borderLeftWidth: 0 } };

function DrawerMenu({ state, navigation }) {
  // A browser's closed drawer is only off screen, where the Tab key would still find it.
  const hidden = useDrawerStatus() === 'closed' && Platform.OS === 'web';
  function choose(name) {
    navigation.navigate(name);
    navigation.closeDrawer();
  }
  return <Menu hidden={hidden} current={state.routes[state.index].name} onChoose={choose} />;
}

export default function HomeDrawer() {
  const wide = useIsWide();
  const { sections } = useHomeScreens();
  return (
    <Drawer.Navigator
      backBehavior="history"
      drawerContent={(drawer) => (wide ? null : <DrawerMenu {...drawer} />)}
      screenOptions={{ headerShown: false, drawerPosition: 'right', ...(wide ? ABSENT : SLIDING) }}
    >
      {sections.map(({ name, component, title }) => (
        <Drawer.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Drawer.Navigator>
  );
}
