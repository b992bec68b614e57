import { useState } from 'react';
import { useProofs } from '../../services/proofs.service';
import PhotoStage from '../media/PhotoStage';
import { Loading } from '../ui/QueryState';
import useIsWide from '../ui/useIsWide';
import useProofPhotos from './useProofPhotos';

function Stage({ pods }) {
  const [index, setIndex] = useState(0);
  return <PhotoStage photos={useProofPhotos([...pods].reverse())} index={index} onIndex={setIndex} />;
}

/** For BesidePhotos: at a desk, the photos of a task's proofs, the newest proof first. Else null. */
export default function useProofStage(task) {
  const wanted = useIsWide() && task?.proofCount > 0 && !task.erasedAt;
  const { data: pods, isPending } = useProofs(task?.id, { revision: task?.revision, enabled: wanted });
  if (!wanted) return null;
  if (isPending) return <Loading />;
  return pods?.length > 0 ? <Stage key={task.id} pods={pods} /> : null;
}
