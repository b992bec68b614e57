import { useEffect, useState } from 'react';
import useHandler from './useHandler';

// A browser hides what is being dragged until the drop.
let carried = null;

/**
 * Gives a `ref` for a view. With `carries`, that value can be dragged from it. With `onDrop(carried, spot)`, one can be
 * dropped on it, at the spot that `spotAt({x, y, height})` names. `spot` is where a drop would land just now.
 */
export default function useDragging({ carries, spotAt, onDrop }) {
  const [element, ref] = useState(null);
  const [spot, setSpot] = useState(null);

  const follow = useHandler((event) => {
    const { type, target, dataTransfer, clientX, clientY } = event;
    if (type === 'dragstart' && target === element) {
      carried = carries;
      // Safari starts no drag without data.
      dataTransfer.setData('text/plain', element.textContent);
      dataTransfer.effectAllowed = 'move';
      element.addEventListener('dragend', () => (carried = null), { once: true });
    }
    if (type === 'dragstart' || !carried || !onDrop) return;
    event.preventDefault();
    const { left, top, height } = element.getBoundingClientRect();
    const here = spotAt({ x: clientX - left, y: clientY - top, height });
    setSpot(type === 'dragover' ? here : null);
    if (type === 'drop') onDrop(carried, here);
  });

  const draggable = Boolean(carries);
  useEffect(() => {
    const listening = new AbortController();
    element?.setAttribute('draggable', draggable);
    for (const type of ['dragstart', 'dragenter', 'dragover', 'dragleave', 'drop'])
      element?.addEventListener(type, follow, { signal: listening.signal });
    return () => listening.abort();
  }, [element, draggable, follow]);

  return { ref, spot };
}
