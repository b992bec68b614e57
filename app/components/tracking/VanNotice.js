import { useEffect, useState } from 'react';
import { useMe } from '../../services/me.service';
import { useAccount } from '../../stores/session';
import Dialog from '../overlays/Dialog';
import Button from '../ui/Button';
import { useShowsVan, VAN_SENTENCE } from './consent';
import useSetSharing from './useSetSharing';

export const TOLD_OF_VAN = 'toldOfVan';

/** Tells a driver once that customers see them, if they began to share without reading so. */
export default function VanNotice() {
  const { storage } = useAccount();
  const me = useMe().data;
  const applies = useShowsVan() && Boolean(me?.sharingLocation || me?.pausedFor);
  const setSharing = useSetSharing();
  const [isUntold, setUntold] = useState(false);

  useEffect(() => {
    if (applies) storage.get(TOLD_OF_VAN).then((told) => setUntold(!told));
  }, [applies, storage]);

  function close() {
    setUntold(false);
    storage.set(TOLD_OF_VAN, true).catch(() => {});
  }

  return (
    <Dialog
      visible={applies && isUntold}
      icon="location-outline"
      title="Customers can see your van"
      message={`You share your location with dispatch. ${VAN_SENTENCE}`}
      confirm={{ title: 'Keep sharing', onPress: close }}
      cancelTitle={null}
      onClose={close}
    >
      <Button variant="secondary" title="Stop sharing" onPress={() => setSharing(false).then(close)} />
    </Dialog>
  );
}
