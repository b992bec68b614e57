import { create } from 'zustand';

const unknown = {
  /** What `readLocationAccess` last said. */
  state: null,
  canAsk: false,
  /** The driver's own `{lat, lng, accuracyM, at}`, for distances. Off shift it never leaves the device. */
  position: null,
  /** When a reading was last accurate enough for the board, and whether those since are `tooRough`. */
  placedAt: 0,
  tooRough: false,
  /** A task is accepted or in progress. */
  working: false,
  /** Why the app has paused sharing, if it has. */
  pausedFor: null,
  /** Positions are being recorded, `inBackground` too; `waiting` of them are not yet on the server. */
  onShift: false,
  inBackground: false,
  waiting: 0,
};

export const useLocation = create(() => unknown);

export const resetLocation = () => useLocation.setState(unknown);

export const canLocate = (state) => state === 'ok' || state === 'approximate';
