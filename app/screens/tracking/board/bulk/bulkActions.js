import AddToRoundSheet from '../../../rounds/builder/AddToRoundSheet';
import { AssignSheet, OfferSheet } from './SendSheets';
import MoveSheet from './MoveSheet';
import WithdrawSheet from './WithdrawSheet';

/** What can be done to the ticked tasks. A `Sheet` gets `{tasks, board, onClose}`; the rest are a Button's props. */
export const BULK_ACTIONS = [
  { title: 'Assign', variant: 'primary', Sheet: AssignSheet },
  { title: 'Add to round', Sheet: AddToRoundSheet },
  { title: 'Offer', Sheet: OfferSheet },
  { title: 'Move day', Sheet: MoveSheet },
  { title: 'Withdraw', variant: 'dangerOutline', Sheet: WithdrawSheet },
];
