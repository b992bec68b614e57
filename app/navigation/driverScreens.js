import Settings from '../screens/accounts/settings/Settings';
import PhotoAnswer from '../screens/proofs/PhotoAnswer';
import ProofCapture from '../screens/proofs/ProofCapture';
import DriverTask from '../screens/tasks/detail/DriverTask';
import GroupTasks from '../screens/tasks/driver/GroupTasks';
import MyTasks from '../screens/tasks/driver/MyTasks';
import History from '../screens/tasks/history/History';
import { stackWith } from './signedInScreens';

const tabs = [
  { name: 'MyTasks', component: MyTasks, title: 'My tasks', icon: 'list-circle' },
  { name: 'GroupTasks', component: GroupTasks, title: 'Group tasks', icon: 'people' },
];

const pushed = [
  ['TaskDetail', DriverTask, 'Task'],
  ['ProofCapture', ProofCapture, 'Complete task'],
  ['PhotoAnswer', PhotoAnswer, 'Another photo'],
  ['SettingsForTask', Settings, 'Settings'],
];

export const stackFor = () => stackWith({ tabs, History, pushed });
