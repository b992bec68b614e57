import { describeBriefly } from '../../../domain/tracking/progress.js';
import { tones } from '../../constants/theme';
import { useProgress } from '../../services/estimates.service';
import Text from '../ui/Text';
import { progressTone, progressWords } from './progress';

/** How a driver's day stands, kept live. `fallback` is a `{done, total}` for while the server has not said. */
export default function ProgressLine({ driverId, fallback, brief, ...text }) {
  const progress = useProgress(driverId) ?? fallback;
  if (!progress) return null;
  return (
    <Text variant="caption" color={tones[progressTone(progress)].text} {...text}>
      {brief ? describeBriefly(progress) : progressWords(progress)}
    </Text>
  );
}
