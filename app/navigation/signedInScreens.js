import { OfficeParts } from '../stores/officeParts';
import Settings from '../screens/accounts/settings/Settings';
import Invite from '../screens/accounts/signedOut/Invite';
import Messages from '../screens/messages/Messages';
import Thread from '../screens/messages/Thread';
import ProofView from '../screens/proofs/ProofView';
import HomeDrawer from './HomeDrawer';
import { HomeScreens } from './homeScreens';
import HomeTabs from './HomeTabs';
import RailFrame from './RailFrame';

const firstSections = (History) => [
  { name: 'Tabs', component: HomeTabs, title: 'Tasks', icon: 'grid-outline' },
  { name: 'Messages', component: Messages, title: 'Messages', icon: 'chatbubbles-outline' },
  { name: 'History', component: History, title: 'History', icon: 'time-outline' },
];
const SETTINGS = { name: 'Settings', component: Settings, title: 'Settings', icon: 'settings-outline' };

const PUSHED = [
  ['Home', HomeDrawer, 'Tasks'],
  ['ProofView', ProofView, 'Proof of delivery'],
  ['Thread', Thread, 'Messages'],
  ['Invite', Invite, 'Invitation'],
];

/**
 * Everyone's screens together with one role's own. Its `sections` come before Settings, and `lastSections` after.
 * `always` stays mounted whichever screen shows.
 */
export function stackWith({ tabs, History, sections = [], lastSections = [], pushed, always, officeParts }) {
  const home = { tabs, sections: [...firstSections(History), ...sections, SETTINGS, ...lastSections] };
  const layout = ({ state, children }) => (
    <HomeScreens value={home}>
      <OfficeParts value={officeParts}>
        <RailFrame home={state.routes[0]}>{children}</RailFrame>
        {always}
      </OfficeParts>
    </HomeScreens>
  );
  return { screens: [...PUSHED, ...pushed], layout };
}
