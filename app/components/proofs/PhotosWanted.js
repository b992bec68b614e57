import { photoRequestNotice } from '../../../domain/proofs/photoRequests';
import { usePhotoRequests } from '../../services/additions.service';
import { goTo } from '../../services/navigation.service';
import Notice from '../ui/Notice';

/** What the office has asked of this driver: for one proof, or with no `podId` for any. */
export default function PhotosWanted({ podId }) {
  return usePhotoRequests()
    .unanswered.map(photoRequestNotice)
    .filter((notice) => !podId || notice.podId === podId)
    .map((notice) => (
      <Notice
        key={notice.podId}
        tone="warning"
        icon="camera-outline"
        title={notice.title}
        message={notice.body}
        action={{ title: 'Open camera', onPress: () => goTo('PhotoAnswer', { podId: notice.podId }) }}
      />
    ));
}
