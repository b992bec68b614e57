import { useState } from 'react';
import { failSchema } from '../../../domain/schemas/tasks';
import { FAIL_REASONS } from '../../../domain/tasks/reasons';
import FailPhotos from '../../components/proof/FailPhotos';
import { useTaskActions } from '../../services/taskActions.service';
import { useAccount } from '../../stores/session';
import { discardFiles } from '../../sync/uploads';
import ReasonDialog from './ReasonDialog';

export default function FailDialog({ task, onClose }) {
  const account = useAccount();
  const { fail } = useTaskActions(task);
  const [photos, setPhotos] = useState([]);

  function cancel() {
    onClose();
    discardFiles(
      account,
      photos.map((photo) => photo.file),
    );
  }

  return (
    <ReasonDialog
      task={task}
      reasons={FAIL_REASONS}
      schema={failSchema}
      title="Why did it fail?"
      message="The task ends here and goes back to the dispatcher."
      confirmTitle="Mark task failed"
      onSubmit={(reason) => fail({ ...reason, photos }).then(onClose)}
      hasPhotos={photos.length > 0}
      onClose={cancel}
    >
      <FailPhotos task={task} photos={photos} onChange={setPhotos} />
    </ReasonDialog>
  );
}
