import { create } from 'zustand';

const unknown = {
  /** What `readLocationAccess` last said. */
  state: null,
  canAsk: false,
  /** The driver's own `{lat, lng, accuracyM, at}`, for distances. Off shift it never leaves the device. */
  position: null,
  /** A task is accepted or in progress. */
  working: false,
  /** Positions are being recorded, `inBackground` too; `waiting` of them are not yet on the server. */
  onShift: false,
  inBackground: false,
  waiting: 0,
};

export const useLocation = create(() => unknown);

export const resetLocation = () => useLocation.setState(unknown);

export const canLocate = (state) => state === 'ok' || state === 'approximate';
