import { photoTitle } from '../../../domain/forms/wording';
import { outcomeFileName } from '../../../domain/proofs/fileNames';
import { describePlace } from '../../../domain/proofs/wording';
import { useOrg } from '../../services/directory.service';
import { describeRequest, formatExactly } from './proofWords';

function photosOf(record, name) {
  const taken = record.photos.map((photo, index) => ({
    mediaKey: photo.key,
    fileName: `${name} photo ${index + 1}`,
    quality: photo.quality,
    caption: photo.title ?? photoTitle(record, photo),
    detail: photo.takenAt && `${formatExactly(photo.takenAt)} · ${describePlace(photo)}`,
  }));
  const added = (record.additions ?? []).map(({ id, photoKey, at, request }, index) => ({
    additionId: id,
    mediaKey: photoKey,
    fileName: `${name} addition ${index + 1}`,
    caption: `Added ${formatExactly(at)}`,
    detail: request && describeRequest(request),
  }));
  return [...taken, ...added.filter(({ mediaKey }) => mediaKey)];
}

/** The photos of Pods, failures or Outcomes, as a viewer takes them. One that was added later has an `additionId`. */
export default function useProofPhotos(records) {
  const timeZone = useOrg().data?.timeZone;
  return records.flatMap((record) => photosOf(record, outcomeFileName(record, timeZone)));
}
