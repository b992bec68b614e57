import ToneLine from './ToneLine';
import { useOutlook } from './useLive';

/** The only part of a task's row that follows positions. */
export default function Outlook({ task }) {
  const lines = useOutlook(task);
  return lines.map((line, index) => <ToneLine key={line.icon} firm={index < lines.length - 1} {...line} />);
}
