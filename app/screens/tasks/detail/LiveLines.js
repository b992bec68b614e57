import Pill from '../../../components/ui/Pill';
import Row from '../../../components/ui/Row';
import { usePositionFeed } from '../../../services/positions.service';
import { useOutlook } from '../../tracking/board/useLive';

/** For a dispatcher: whether a task has been seen, when its driver should arrive, and whether that is or was late. */
export default function LiveLines({ task }) {
  usePositionFeed();
  const lines = useOutlook(task);
  if (lines.length === 0) return null;
  return (
    <Row wrap>
      {lines.map(({ tone, icon, text }) => (
        <Pill key={icon} tone={tone} icon={icon} label={text} />
      ))}
    </Row>
  );
}
