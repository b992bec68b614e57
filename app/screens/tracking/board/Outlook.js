import ToneLine from './ToneLine';
import { taskOutlook } from './liveText';
import useLive from './useLive';

/** The only part of a task's row that follows positions. */
export default function Outlook({ task }) {
  const lines = useLive(task.assigneeId, (row, now) => taskOutlook(task, row, now));
  return lines.map((line, index) => <ToneLine key={line.icon} firm={index < lines.length - 1} {...line} />);
}
