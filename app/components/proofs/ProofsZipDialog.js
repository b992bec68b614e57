import { useState } from 'react';
import { HAND_OVER } from '../../services/downloads.service';
import { useProofsZip } from '../../services/receipts.service';
import Checkbox from '../forms/Checkbox';
import Dialog from '../overlays/Dialog';
import Notice from '../ui/Notice';
import Segments from '../ui/Segments';
import Text from '../ui/Text';
import { countWords } from '../ui/words';

const COPIES = [
  {
    value: 'customer',
    label: 'Customer’s copy',
    hint: 'Leaves out costs, instructions, phone numbers, notes, timelines and proofs that were set aside.',
  },
  {
    value: 'full',
    label: 'Full record',
    hint: 'For the office. It has costs, instructions and drivers’ notes.',
  },
];

function contentsOf({ data, error }) {
  if (!data) return error ? null : 'Counting…';
  if (data.count === 0) return 'There is nothing in this selection.';
  return `${countWords(data.count, 'receipt')} with photos, and a list for a spreadsheet.`;
}

/** `selection` is the filters of `GET /outcomes`, or `{ids}`. */
export default function ProofsZipDialog({ selection, onClose }) {
  const [copy, setCopy] = useState('customer');
  const [withFailures, setWithFailures] = useState(true);
  const kind = selection.kind ?? (withFailures ? 'all' : 'proof');
  const { preview, download, megabytes, cancel } = useProofsZip({ ...selection, kind, copy });
  function close() {
    cancel();
    onClose();
  }
  return (
    <Dialog
      tone="info"
      icon="archive-outline"
      title="Proofs as a ZIP"
      message={contentsOf(preview)}
      holdsInput={download.isPending}
      onClose={close}
      confirm={{
        title: download.isPending && megabytes > 0 ? `${megabytes} MB so far` : `${HAND_OVER.verb} ZIP`,
        disabled: !preview.data?.count,
        loading: download.isPending,
        onPress: () => download.mutate(undefined, { onSuccess: onClose }),
      }}
    >
      <Segments label="Receipts" options={COPIES} value={copy} onChange={setCopy} />
      <Text variant="caption" center>
        {COPIES.find(({ value }) => value === copy).hint}
      </Text>
      {!selection.ids && !selection.kind && (
        <Checkbox label="Include failed attempts" value={withFailures} onChange={setWithFailures} />
      )}
      <Notice
        tone="danger"
        message={preview.error?.message}
        action={preview.error?.transient && { title: 'Try again', onPress: () => preview.refetch() }}
      />
      <Notice tone="danger" message={download.error?.message} />
    </Dialog>
  );
}
