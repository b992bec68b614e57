// In a browser, whatever only this file leads to is a script of its own, which no driver downloads.
import { isAdmin } from '../../domain/accounts/access';
import Admin from '../screens/accounts/admin/Admin';
import TaskEditor from '../screens/tasks/editor/TaskEditor';
import BoardMap from '../screens/tracking/board/BoardMap';
import BoardTasks from '../screens/tracking/board/BoardTasks';
import Trail from '../screens/tracking/trail/Trail';
import { stackWith } from './signedInScreens';

const tabs = [
  { name: 'BoardTasks', component: BoardTasks, title: 'Tasks', icon: 'list-circle' },
  { name: 'BoardMap', component: BoardMap, title: 'Map', icon: 'map' },
];

const sections = [];
const ADMIN = { name: 'Admin', component: Admin, title: 'Admin', icon: 'shield-checkmark-outline' };

const pushed = [
  ['TaskEditor', TaskEditor, 'Task editor'],
  ['Trail', Trail, 'Trail'],
];

export const stackFor = (account) =>
  stackWith({ tabs, sections, lastSections: isAdmin(account) ? [ADMIN] : [], pushed });
