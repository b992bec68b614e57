import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isDispatcher } from '../../../domain/accounts/access';
import { HAND_OVER } from '../../services/downloads.service';
import { useReceipt } from '../../services/receipts.service';
import { useAccount } from '../../stores/session';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import ProofsZipDialog from './ProofsZipDialog';

/** The PDFs of an Outcome, a Pod or a failure, the customer's first. */
export default function ReceiptButtons({ outcome }) {
  const receipt = useReceipt(outcome);
  const mayExport = isDispatcher(useAccount());
  const [zipping, setZipping] = useState(false);
  const fetching = (copy) => ({
    loading: receipt.isPending && receipt.variables === copy,
    onPress: () => receipt.mutate(copy),
  });
  return (
    <>
      <Notice tone="danger" message={receipt.error?.message} />
      <Button
        variant="secondary"
        icon={HAND_OVER.icon}
        title={`${HAND_OVER.verb} customer’s PDF`}
        {...fetching('customer')}
      />
      <Row wrap>
        <Button
          compact
          variant="quiet"
          icon="document-text-outline"
          title="Full record"
          style={styles.other}
          {...fetching('full')}
        />
        {mayExport && (
          <Button
            compact
            variant="quiet"
            icon="archive-outline"
            title="All as ZIP"
            style={styles.other}
            onPress={() => setZipping(true)}
          />
        )}
      </Row>
      {zipping && <ProofsZipDialog selection={{ ids: [outcome.id] }} onClose={() => setZipping(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ other: { flexGrow: 1 } });
