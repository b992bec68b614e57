/** A phone keeps the layout of a covered screen, so nothing in it needs to sleep. */
export default function WhileShown({ children }) {
  return children;
}
