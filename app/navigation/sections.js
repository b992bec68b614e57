import { isAdmin } from '../../domain/accounts/access';
import Admin from '../screens/accounts/admin/Admin';
import History from '../screens/tasks/history/History';
import Messages from '../screens/messages/Messages';
import Settings from '../screens/accounts/settings/Settings';
import HomeTabs from './HomeTabs';

const EVERYONE = [
  { name: 'Tabs', component: HomeTabs, title: 'Tasks', icon: 'grid-outline' },
  { name: 'Messages', component: Messages, title: 'Messages', icon: 'chatbubbles-outline' },
  { name: 'History', component: History, title: 'History', icon: 'time-outline' },
  { name: 'Settings', component: Settings, title: 'Settings', icon: 'settings-outline' },
];
const ADMIN = { name: 'Admin', component: Admin, title: 'Admin', icon: 'shield-checkmark-outline' };

/** The drawer's screens, which are also the menu's items. */
export const sectionsFor = (account) => (isAdmin(account) ? [...EVERYONE, ADMIN] : EVERYONE);
