import { useEffect } from 'react';
import { flushSync } from 'react-dom';
import { navigator } from '../services/navigation.service';
import { openLayers } from '../stores/layers';

const uppermostCloser = () => openLayers.getState().closers.at(-1);
const hasEntry = () => Boolean(navigator.getRootState().history);

// React Navigation keeps one browser entry for each item of a state's `history`, as it does for an open drawer.
// An entry pushed behind its back would put its count out.
function setEntry(wanted) {
  const { history: _, ...state } = navigator.getRootState();
  navigator.resetRoot(
    wanted ? { ...state, history: [...state.routes.map(({ key }) => key), 'layer'] } : state,
  );
}

function followLayers() {
  let wanted = false;
  let undoingBack = false;
  let timer;

  function update() {
    if (!navigator.isReady() || undoingBack) return;
    const wentBack = wanted && !hasEntry();
    if (wentBack) flushSync(() => uppermostCloser()?.());
    wanted = Boolean(uppermostCloser());
    if (wanted !== hasEntry()) setEntry(wanted);
  }

  // Waits for React Navigation to finish with the event, and for one layer to replace another.
  function updateSoon() {
    clearTimeout(timer);
    timer = setTimeout(update);
  }

  // When a screen refuses Back, the browser is sent forward again, and a new entry would cut that short.
  function awaitUndo({ data }) {
    if (data.type !== 'beforeRemove' || !data.defaultPrevented || window.event?.type !== 'popstate') return;
    undoingBack = true;
    const resume = () => {
      undoingBack = false;
      updateSoon();
    };
    window.addEventListener('popstate', resume, { once: true });
  }

  const stops = [
    openLayers.subscribe(updateSoon),
    navigator.addListener('state', updateSoon),
    navigator.addListener('__unsafe_event__', awaitUndo),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}

/** While a sheet or dialog is open the browser's history has one more entry, so that Back closes it and stays on the page. */
export default function BackClosesLayers() {
  useEffect(followLayers, []);
  return null;
}
