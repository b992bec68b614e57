import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isDispatcher } from '../../domain/accounts/access';
import Icon from '../components/ui/Icon';
import Touchable from '../components/ui/Touchable';
import useIsWide from '../components/ui/useIsWide';
import { colors, fonts, textGrowth } from '../constants/theme';
import BoardMap from '../screens/tracking/board/BoardMap';
import BoardTasks from '../screens/tracking/board/BoardTasks';
import GroupTasks from '../screens/tasks/driver/GroupTasks';
import MyTasks from '../screens/tasks/driver/MyTasks';
import { useDriverTasks } from '../services/tasks.service';
import { useAccount } from '../stores/session';

// The bar comes up under a thumb that has just pressed Submit, so its buttons must know a double tap too.
const tabBarButton = ({ href, hoverEffect, pressOpacity, ...button }) => <Touchable {...button} />;

const Tabs = createBottomTabNavigator();
const ICON_ROOM = 44;
const LABEL_HEIGHT = 16;
const BADGE_SIZE = 18;

const DRIVER_TABS = [
  { name: 'MyTasks', component: MyTasks, title: 'My tasks', icon: 'list-circle' },
  { name: 'GroupTasks', component: GroupTasks, title: 'Group tasks', icon: 'people' },
];
const DISPATCHER_TABS = [
  { name: 'BoardTasks', component: BoardTasks, title: 'Tasks', icon: 'list-circle' },
  { name: 'BoardMap', component: BoardMap, title: 'Map', icon: 'map' },
];

/** The library scales a badge's digits with the user's text size, but not the badge. */
function badgeStyle(fontScale) {
  const size = BADGE_SIZE * Math.min(fontScale, textGrowth.pinned);
  return {
    end: -12,
    height: size,
    minWidth: size,
    borderRadius: size / 2,
    fontSize: (0.7 * size) / fontScale,
    lineHeight: size / fontScale,
    fontFamily: fonts.bold,
    color: colors.onAccent,
    backgroundColor: colors.accent,
  };
}

export default function HomeTabs() {
  const dispatching = isDispatcher(useAccount());
  const oneBoard = useIsWide() && dispatching;
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const height = ICON_ROOM + LABEL_HEIGHT * fontScale + bottom;
  const tabs = dispatching ? DISPATCHER_TABS.slice(0, oneBoard ? 1 : undefined) : DRIVER_TABS;
  const offers = useDriverTasks().data?.filter((task) => task.status === 'offered').length;
  const badges = { GroupTasks: offers || undefined };
  return (
    <Tabs.Navigator
      tabBar={oneBoard ? () => null : undefined}
      screenOptions={{
        headerShown: false,
        tabBarButton,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fonts.bold, fontSize: 12, lineHeight: LABEL_HEIGHT },
        tabBarBadgeStyle: badgeStyle(fontScale),
        tabBarStyle: { height, paddingTop: 2, backgroundColor: colors.tabBar },
      }}
    >
      {tabs.map(({ name, component, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarBadge: badges[name],
            tabBarAccessibilityLabel: badges[name] ? `${badges[name]} ${title} on offer` : title,
            tabBarIcon: ({ color, focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
