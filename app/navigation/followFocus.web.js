import { navigator } from '../services/navigation.service';

// By route. Text fields are left out: a phone would raise its keyboard.
const lastFocused = new Map();
let shownKey;

const isShown = (element) => element?.getClientRects().length > 0;

document.addEventListener('focusin', ({ target }) => {
  if (!navigator.isReady() || target.closest('input, textarea, nav, [role=tablist], [role=dialog]')) return;
  lastFocused.set(navigator.getCurrentRoute().key, target);
});

function heading() {
  const title = [...document.querySelectorAll('h1')].findLast(isShown);
  if (title) title.tabIndex = -1;
  title?.style.setProperty('outline', 'none');
  return title;
}

/** Puts the keyboard on the screen that came to the front: where it last was there, or else at its title. */
export function followFocus() {
  const { key } = navigator.getCurrentRoute();
  if (key === shownKey) return;
  shownKey = key;
  for (const [other, element] of lastFocused) if (!element.isConnected) lastFocused.delete(other);
  const { activeElement } = document;
  if (isShown(activeElement) && activeElement.closest('input, textarea, [role=tablist], [role=dialog]'))
    return;
  const before = lastFocused.get(key);
  (isShown(before) ? before : heading())?.focus({ preventScroll: true });
}
