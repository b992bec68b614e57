import { useIsFocused } from '@react-navigation/native';
import { Activity, useEffect, useState } from 'react';

/**
 * Puts its children to sleep, with their state, while their screen is covered. A browser gives such a screen
 * no size, and a list that measured its rows then would draw every one of them to fill itself.
 */
export default function WhileShown({ children }) {
  const focused = useIsFocused();
  const [awake, setAwake] = useState(focused);
  if (awake && !focused) setAwake(false);
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- new children must wait for a later render
    if (focused) setAwake(true);
  }, [focused]);

  // FlashList throws if its data shrinks before its effects have run again.
  const [held, setHeld] = useState(children);
  if (awake && focused && held !== children) setHeld(children);
  return <Activity mode={focused ? 'visible' : 'hidden'}>{held}</Activity>;
}
