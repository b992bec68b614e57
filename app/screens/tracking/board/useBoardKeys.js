import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { closeSelection } from '../../../stores/board';

/** The keyboard's way from the search to the list, to the `detail` of `shownId` and back. Both lie within `panes`. */
export default function useBoardKeys(shownId) {
  const panes = useRef(null);
  const detail = useRef(null);
  const listElement = () => panes.current.querySelector('[role=grid], [role=group][tabindex="0"]');

  // Whatever was pressed in the detail pane goes when the pane changes, and the keyboard must not go with it.
  const shownBefore = useRef(shownId);
  useEffect(() => {
    const lostFocus = Platform.OS === 'web' && document.activeElement === document.body;
    if (lostFocus && shownBefore.current !== shownId) (shownId ? detail.current : listElement())?.focus();
    shownBefore.current = shownId;
  }, [shownId]);

  function onSearchKey(event) {
    if (event.nativeEvent.key !== 'ArrowDown' || Platform.OS !== 'web') return;
    event.preventDefault();
    listElement()?.focus();
  }

  function onKeyDown({ key, target }) {
    if (key !== 'Enter' && key !== 'Escape') return;
    // Sheets and dialogs are drawn elsewhere in the page, but their keys bubble up to here.
    if (!panes.current.contains(target) || target.tagName === 'INPUT') return;
    const list = listElement();
    if (key === 'Enter' && target === list) detail.current?.focus();
    if (key !== 'Escape') return;
    closeSelection();
    list?.focus();
  }

  return { panes, detail, onKeyDown, onSearchKey };
}
