/** On a phone, whatever a browser can drag is moved by its menu. */
export default function useDragging() {
  return {};
}
