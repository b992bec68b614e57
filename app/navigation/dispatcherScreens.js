// In a browser, whatever only this file leads to is a script of its own, which no driver downloads.
import { isAdmin } from '../../domain/accounts/access';
import PhotoRequest from '../components/proofs/PhotoRequest';
import ProofDecision from '../components/proofs/ProofDecision';
import ProofsZipDialog from '../components/proofs/ProofsZipDialog';
import Admin from '../screens/accounts/admin/Admin';
import EraseTask from '../screens/erasing/EraseTask';
import FormEditor from '../screens/forms/FormEditor';
import PaperProof from '../screens/proofs/paper/PaperProof';
import Proofs from '../screens/proofs/wall/Proofs';
import Import from '../screens/imports/Import';
import BroadcastSheet from '../screens/messages/BroadcastSheet';
import Plan from '../screens/planning/Plan';
import Reports from '../screens/reports/Reports';
import Round from '../screens/rounds/builder/Round';
import OfficeTask from '../screens/tasks/detail/OfficeTask';
import TaskEditor from '../screens/tasks/editor/TaskEditor';
import OfficeHistory from '../screens/tasks/history/OfficeHistory';
import Activity from '../screens/tracking/board/Activity';
import BoardMap from '../screens/tracking/board/BoardMap';
import BoardTasks from '../screens/tracking/board/BoardTasks';
import ExceptionAlerts from '../screens/tracking/exceptions/ExceptionAlerts';
import Trail from '../screens/tracking/trail/Trail';
import { stackWith } from './signedInScreens';

const tabs = [
  { name: 'BoardTasks', component: BoardTasks, title: 'Tasks', icon: 'list-circle' },
  { name: 'BoardMap', component: BoardMap, title: 'Map', icon: 'map' },
];

const sections = [
  { name: 'Proofs', component: Proofs, title: 'Proofs', icon: 'images-outline' },
  { name: 'Reports', component: Reports, title: 'Reports', icon: 'bar-chart-outline' },
];
const ADMIN = { name: 'Admin', component: Admin, title: 'Admin', icon: 'shield-checkmark-outline' };

const pushed = [
  ['TaskDetail', OfficeTask, 'Task'],
  ['TaskEditor', TaskEditor, 'Task editor'],
  ['PaperProof', PaperProof, 'Complete from paper'],
  ['Import', Import, 'Import orders'],
  ['Round', Round, 'Round'],
  ['Plan', Plan, 'Plan'],
  ['Trail', Trail, 'Trail'],
  ['Activity', Activity, 'Activity'],
];
const PUSHED_FOR_ADMINS = [
  ...pushed,
  ['FormEditor', FormEditor, 'Form builder'],
  ['EraseTask', EraseTask, 'Erase customer'],
];

const officeParts = { BroadcastSheet, PhotoRequest, ProofDecision, ProofsZipDialog };

export const stackFor = (account) =>
  stackWith({
    tabs,
    History: OfficeHistory,
    sections,
    pushed,
    officeParts,
    always: <ExceptionAlerts />,
    ...(isAdmin(account) && { lastSections: [ADMIN], pushed: PUSHED_FOR_ADMINS }),
  });
