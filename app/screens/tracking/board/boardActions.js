import { goTo } from '../../../services/navigation.service';

/**
 * The top bar's buttons, which a phone has in its menu. `onPress` gets the board, for its `day` and `ticked` tasks.
 * The last is the main one.
 */
export const BOARD_ACTIONS = [
  { title: 'Import', icon: 'cloud-upload-outline', onPress: () => goTo('Import') },
  { title: 'Plan', icon: 'git-network-outline', onPress: ({ day: { day } }) => goTo('Plan', { day }) },
  { title: 'New task', icon: 'add', onPress: () => goTo('TaskEditor') },
];
