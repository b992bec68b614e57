import { create } from 'zustand';
import { useSession } from './session';

/** A file that is on its way, as `sending: {name, progress}`, or its `failure`. It outlives the screen that chose it. */
function createUpload() {
  const useUpload = create(() => ({ sending: null, failure: null }));
  useSession.subscribe((session, before) => {
    if (session.account !== before.account) useUpload.setState(useUpload.getInitialState());
  });
  return useUpload;
}

export const useMapUpload = createUpload();
export const useOrdersUpload = createUpload();
