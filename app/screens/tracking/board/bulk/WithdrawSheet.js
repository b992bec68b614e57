import Text from '../../../../components/ui/Text';
import BulkSheet from './BulkSheet';

export default function WithdrawSheet({ tasks, onClose }) {
  return (
    <BulkSheet
      {...{ tasks, onClose }}
      withNote
      verb="Withdraw"
      variant="danger"
      outcome="withdrawn"
      changes={[{ action: 'withdraw', tasks }]}
    >
      <Text variant="secondary">
        Drivers lose them, and they leave the board. A search, or a filter on their status, finds them again.
      </Text>
    </BulkSheet>
  );
}
