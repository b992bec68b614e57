import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOfficeParts } from '../../stores/officeParts';
import { HAND_OVER } from '../../services/downloads.service';
import { useReceipt } from '../../services/receipts.service';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import Row from '../ui/Row';

/** The PDFs of an Outcome, a Pod or a failure, the customer's first. */
export default function ReceiptButtons({ outcome }) {
  const receipt = useReceipt(outcome);
  const office = useOfficeParts();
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
        {office && (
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
      {zipping && (
        <office.ProofsZipDialog selection={{ ids: [outcome.id] }} onClose={() => setZipping(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ other: { flexGrow: 1 } });
