import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { isDispatcher } from '../../domain/access';
import SharingOffer from '../components/tracking/SharingOffer';
import { colors } from '../constants/theme';
import DemoRequest from '../screens/auth/DemoRequest';
import Invite from '../screens/auth/Invite';
import Setup from '../screens/auth/Setup';
import SignIn from '../screens/auth/SignIn';
import Welcome from '../screens/auth/Welcome';
import TaskEditor from '../screens/dispatch/editor/TaskEditor';
import Trail from '../screens/dispatch/Trail';
import Thread from '../screens/messages/Thread';
import ProofCapture from '../screens/proof/ProofCapture';
import ProofView from '../screens/proof/ProofView';
import Settings from '../screens/settings/Settings';
import TaskDetail from '../screens/task/TaskDetail';
import { useAccount, useSession } from '../stores/session';
import HomeDrawer from './HomeDrawer';
import { linking, prepareStartFor, takeStart } from './links';
import { navigator } from './routes';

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

const documentTitle = {
  formatter: (options, route) => `${options?.title ?? route?.name ?? 'Welcome'} · Driver Dispatch`,
};

// Each is [name, component, page title]; the first of a list is where its user starts.
const INVITE = ['Invite', Invite, 'Invitation'];
const SIGNED_OUT = [
  ['Welcome', Welcome, 'Welcome'],
  ['SignIn', SignIn, 'Sign in'],
  ['Setup', Setup, 'Set-up'],
  ['DemoRequest', DemoRequest, 'Request a demo'],
  INVITE,
];
const SIGNED_IN = [
  ['Home', HomeDrawer, 'Tasks'],
  ['TaskDetail', TaskDetail, 'Task'],
  ['ProofView', ProofView, 'Proof of delivery'],
  ['Thread', Thread, 'Messages'],
  INVITE,
];
const DRIVER = [
  ...SIGNED_IN,
  ['ProofCapture', ProofCapture, 'Complete task'],
  ['SettingsForTask', Settings, 'Settings'],
];
const DISPATCHER = [...SIGNED_IN, ['TaskEditor', TaskEditor, 'Task editor'], ['Trail', Trail, 'Trail']];

function screensFor(account) {
  if (!account) return SIGNED_OUT;
  return isDispatcher(account) ? DISPATCHER : DRIVER;
}

// Another task or thread is another screen, never the same one with its state left over.
const subjectOf = ({ params = {} }) => params.driverId ?? params.taskId ?? params.copyOf ?? params.token;

export default function RootNavigator() {
  const account = useAccount();
  const [start] = useState(takeStart);
  useEffect(
    () =>
      useSession.subscribe((now, before) => now.account !== before.account && prepareStartFor(now.account)),
    [],
  );
  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      linking={linking}
      initialState={start}
      documentTitle={documentTitle}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {screensFor(account).map(([name, component, title]) => (
          <Stack.Screen key={name} name={name} component={component} getId={subjectOf} options={{ title }} />
        ))}
      </Stack.Navigator>
      {account?.role === 'driver' && <SharingOffer />}
    </NavigationContainer>
  );
}
