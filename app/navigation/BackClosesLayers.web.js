import { useEffect } from 'react';
import { flushSync } from 'react-dom';
import { navigator } from '../services/navigation.service';
import { openLayers } from '../stores/layers';

const LAYER = 'layer';

const closers = () => openLayers.getState().closers;
const countEntries = () => navigator.getRootState().history?.filter((item) => item === LAYER).length ?? 0;

// React Navigation adds a browser entry when a state's `history` grows, as it does for an open drawer.
// An entry pushed behind its back would put its count out. Gives the number that layers now have.
function moveEntriesTowards(wanted) {
  const entries = countEntries();
  if (entries === wanted) return entries;
  const { history, ...state } = navigator.getRootState();
  // Between entries of one address it moves a single step, however much the count has changed.
  const onSamePage = !history || history.indexOf(LAYER) === state.routes.length;
  const next = onSamePage ? entries + Math.sign(wanted - entries) : wanted;
  // It takes Back between two `history` lists that differ by one item for leaving the screen, so they differ by two.
  const layers = Array(next).fill(['gap', LAYER]).flat().slice(1);
  const items = [...state.routes.map(({ key }) => key), ...layers];
  navigator.resetRoot(next > 0 ? { ...state, history: items } : state);
  return next;
}

function followLayers() {
  let entries = 0;
  let undoingBack = false;
  let timer;

  function update() {
    if (!navigator.isReady() || undoingBack) return;
    for (let backs = entries - countEntries(); backs > 0; backs -= 1) flushSync(() => closers().at(-1)?.());
    entries = moveEntriesTowards(closers().length);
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

/** The browser's history has one more entry for each open sheet or dialog, so that Back closes it and stays on the page. */
export default function BackClosesLayers() {
  useEffect(followLayers, []);
  return null;
}
