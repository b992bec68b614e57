import { useState } from 'react';
import { REPORT_TITLES } from '../../../domain/reports/kinds';
import Checkbox from '../../components/forms/Checkbox';
import Dialog from '../../components/overlays/Dialog';
import Notice from '../../components/ui/Notice';
import Segments from '../../components/ui/Segments';
import { HAND_OVER } from '../../services/downloads.service';
import { useReportDownload } from '../../services/reports.service';

const FORMATS = [
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
];

/** `about` says which days, and whose. */
export default function DownloadDialog({ kind, params, about, onClose }) {
  const [format, setFormat] = useState('xlsx');
  const [links, setLinks] = useState(false);
  const download = useReportDownload(kind, params);
  return (
    <Dialog
      tone="info"
      icon={HAND_OVER.icon}
      title={`${REPORT_TITLES[kind]} as a spreadsheet`}
      message={about}
      onClose={onClose}
      confirm={{
        title: `${HAND_OVER.verb} file`,
        loading: download.isPending,
        onPress: () => download.mutate({ format, links }, { onSuccess: onClose }),
      }}
    >
      <Segments label="Format" options={FORMATS} value={format} onChange={setFormat} />
      {kind === 'tasks' && (
        <Checkbox
          label="Include customers’ links"
          hint="Whoever has a link can see that delivery."
          value={links}
          onChange={setLinks}
        />
      )}
      <Notice tone="danger" message={download.error?.message} />
    </Dialog>
  );
}
