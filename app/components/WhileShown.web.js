import { useIsFocused } from '@react-navigation/native';
import { Activity } from 'react';

/**
 * Puts its children to sleep, with their state, while their screen is covered. A browser gives such a screen
 * no size, and a list that measured its rows then would draw every one of them to fill itself.
 */
export default function WhileShown({ children }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
