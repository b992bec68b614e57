import { useState } from 'react';
import { LINK_DAYS } from '../../../domain/links/life';
import CopyableLink from '../../components/links/CopyableLink';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import Dialog from '../../components/overlays/Dialog';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import { Loading } from '../../components/ui/QueryState';
import { canShare } from '../../device/otherApps/canShare';
import { shareText } from '../../device/otherApps/otherApps';
import { useOrg } from '../../services/directory.service';
import { useCustomerLink } from '../../services/links.service';
import { showToast } from '../../stores/toasts';

function EndDialog({ end, onEnded, onClose }) {
  async function confirm() {
    await end();
    showToast('The link has ended.', { tone: 'success' });
    onEnded();
  }
  return (
    <ConfirmDialog
      icon="unlink-outline"
      title="End every link to this task?"
      message="They stop working at once. Exports and webhooks carry none until somebody shares a new one."
      confirmTitle="End links"
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}

export default function LinkDialog({ taskId, canEnd, onClose }) {
  const org = useOrg().data;
  const { url, error, retry, end } = useCustomerLink(taskId);
  const [ending, setEnding] = useState(false);
  const share = () =>
    shareText(`Follow your delivery${org ? ` from ${org.name}` : ''}: ${url}`).catch(() =>
      showToast('It could not be shared. Copy it instead.', { tone: 'danger' }),
    );
  return (
    <Dialog
      tone="info"
      icon="link-outline"
      title="The customer’s link"
      message={`Anyone who has it sees when the driver will come, ${org?.linksShowVan ? 'the van on its way, ' : ''}and then the proof and receipt. It ends ${LINK_DAYS} days after the task.`}
      cancelTitle="Close"
      onClose={onClose}
    >
      {!url && !error && <Loading />}
      <Notice
        tone="danger"
        message={error?.message}
        action={error?.transient && { title: 'Try again', onPress: retry }}
      />
      {url && <CopyableLink label="Link for the customer" link={url} />}
      {url && canShare && (
        <Button variant="secondary" icon="share-outline" title="Send with an app" onPress={share} />
      )}
      {url && canEnd && <Button variant="dangerOutline" title="End link" onPress={() => setEnding(true)} />}
      {ending && <EndDialog end={end} onEnded={onClose} onClose={() => setEnding(false)} />}
    </Dialog>
  );
}
