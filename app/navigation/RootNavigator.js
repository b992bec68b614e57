import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import QueryState from '../components/ui/QueryState';
import SharingOffer from '../components/tracking/SharingOffer';
import { colors } from '../constants/theme';
import DemoRequest from '../screens/accounts/signedOut/DemoRequest';
import Invite from '../screens/accounts/signedOut/Invite';
import Setup from '../screens/accounts/signedOut/Setup';
import SignIn from '../screens/accounts/signedOut/SignIn';
import Welcome from '../screens/accounts/signedOut/Welcome';
import { useExceptionCount } from '../stores/exceptions';
import { useAccount, useSession } from '../stores/session';
import BackClosesLayers from './BackClosesLayers';
import { followFocus } from './followFocus';
import { linking, prepareStartFor, takeStart } from './links';
import { navigator } from '../services/navigation.service';
import useSignedInScreens from './useSignedInScreens';

const Stack = createNativeStackNavigator();

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.tabBar,
    border: colors.border,
  },
};

// iOS 26 would go back on a swipe anywhere, such as a stroke of a signature or a drag of the map.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const titleWith = (count) => ({
  formatter: (options, route) =>
    `${count ? `(${count}) ` : ''}${options?.title ?? route?.name ?? 'Welcome'} · Driver Dispatch`,
});

// Each is [name, component, page title]; the first of a list is where its user starts.
const SIGNED_OUT = [
  ['Welcome', Welcome, 'Welcome'],
  ['SignIn', SignIn, 'Sign in'],
  ['Setup', Setup, 'Set-up'],
  ['DemoRequest', DemoRequest, 'Request a demo'],
  ['Invite', Invite, 'Invitation'],
];

// Another task or thread is another screen, never the same one with its state left over.
const subjectOf = ({ params = {} }) => params.driverId ?? params.taskId ?? params.copyOf ?? params.token;

export default function RootNavigator() {
  const account = useAccount();
  const exceptionCount = useExceptionCount();
  const signedIn = useSignedInScreens(account);
  const [start] = useState(takeStart);
  useEffect(
    () =>
      useSession.subscribe((now, before) => now.account !== before.account && prepareStartFor(now.account)),
    [],
  );
  if (account && !signedIn.data) return <QueryState query={signedIn} />;
  const { screens, layout } = signedIn.data ?? { screens: SIGNED_OUT };
  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      linking={linking}
      initialState={start}
      documentTitle={titleWith(exceptionCount)}
      onStateChange={followFocus}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} layout={layout}>
        {screens.map(([name, component, title]) => (
          <Stack.Screen key={name} name={name} component={component} getId={subjectOf} options={{ title }} />
        ))}
      </Stack.Navigator>
      <BackClosesLayers />
      {account?.role === 'driver' && <SharingOffer />}
    </NavigationContainer>
  );
}
