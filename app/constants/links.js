export const APP_SCHEME = 'driverdispatch://';

/** The path of each tab and of each screen in the drawer. Those of pushed screens are in navigation/links.js. */
export const TAB_PATHS = {
  MyTasks: 'my-tasks',
  GroupTasks: 'group-tasks',
  BoardTasks: 'board',
  BoardMap: 'map',
};
export const DRAWER_PATHS = {
  Messages: 'messages',
  History: 'history',
  Proofs: 'proofs',
  Reports: 'reports',
  Settings: 'settings',
  Admin: 'admin',
};
