import { create } from 'zustand';
import { useSession } from './session';

/** The map file that is on its way, as `sending: {name, progress}`. It outlives the screen that chose it. */
export const useMapUpload = create(() => ({ sending: null, failure: null }));

useSession.subscribe((session, before) => {
  if (session.account !== before.account) useMapUpload.setState(useMapUpload.getInitialState());
});
