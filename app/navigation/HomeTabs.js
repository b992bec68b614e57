import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isDispatcher } from '../../domain/accounts/access';
import Icon from '../components/ui/Icon';
import Touchable from '../components/ui/Touchable';
import useIsWide from '../components/ui/useIsWide';
import { colors, fonts, textGrowth } from '../constants/theme';
import { useDriverTasks } from '../services/tasks.service';
import { useAccount } from '../stores/session';
import { useHomeScreens } from './homeScreens';

// The bar comes up under a thumb that has just pressed Submit, so its buttons must know a double tap too.
const tabBarButton = ({ href, hoverEffect, pressOpacity, ...button }) => <Touchable {...button} />;

const Tabs = createBottomTabNavigator();
const ICON_ROOM = 44;
const LABEL_HEIGHT = 16;
const BADGE_SIZE = 18;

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
  const tabs = useHomeScreens().tabs.slice(0, oneBoard ? 1 : undefined);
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
