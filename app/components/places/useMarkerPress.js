import { useState } from 'react';
import MemberList from './MemberList';

/**
 * Gives a map's `onPress`, and a `memberList` to render. A lone marker goes to `onChoose`; a cluster is zoomed
 * into, or opens as a list where that would not part it.
 */
export default function useMarkerPress(scene, camera, onChoose, onZoom) {
  const [listed, setListed] = useState(null);

  function onPress(pressed) {
    if (!pressed || pressed.kind === 'depot') return;
    const item = scene.withHidden(pressed);
    if (!item.members) onChoose(item);
    else if (camera.openCluster(item)) onZoom?.();
    else setListed(item);
  }

  const memberList = listed && (
    <MemberList cluster={listed} onChoose={onChoose} onClose={() => setListed(null)} />
  );
  return { onPress, memberList };
}
