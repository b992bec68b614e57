import { isDispatcher } from '../../domain/accounts/access';
import Invite from '../screens/accounts/signedOut/Invite';
import TaskEditor from '../screens/tasks/editor/TaskEditor';
import Trail from '../screens/tracking/trail/Trail';
import Thread from '../screens/messages/Thread';
import ProofCapture from '../screens/proofs/ProofCapture';
import ProofView from '../screens/proofs/ProofView';
import Settings from '../screens/accounts/settings/Settings';
import TaskDetail from '../screens/tasks/detail/TaskDetail';
import HomeDrawer from './HomeDrawer';
import RailFrame from './RailFrame';

const EVERYONE = [
  ['Home', HomeDrawer, 'Tasks'],
  ['TaskDetail', TaskDetail, 'Task'],
  ['ProofView', ProofView, 'Proof of delivery'],
  ['Thread', Thread, 'Messages'],
  ['Invite', Invite, 'Invitation'],
];
const DRIVER = [
  ...EVERYONE,
  ['ProofCapture', ProofCapture, 'Complete task'],
  ['SettingsForTask', Settings, 'Settings'],
];
const DISPATCHER = [...EVERYONE, ['TaskEditor', TaskEditor, 'Task editor'], ['Trail', Trail, 'Trail']];

const layout = ({ state, children }) => <RailFrame home={state.routes[0]}>{children}</RailFrame>;

export const stackFor = (account) => ({ screens: isDispatcher(account) ? DISPATCHER : DRIVER, layout });
