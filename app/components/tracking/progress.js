import { describeProgress, isBehind } from '../../../domain/tracking/progress.js';
import { momentWords } from '../ui/words';

export const progressWords = (progress) => describeProgress(progress, momentWords);

export function progressTone(progress) {
  if (progress.done === progress.total) return progress.done > 0 && !progress.failed ? 'success' : 'neutral';
  if (isBehind(progress)) return 'danger';
  return progress.silence ? 'warning' : 'neutral';
}
