import { create } from 'zustand';

/** What this dispatcher's last change to each round left out, as `{taskId, message}` by the round's id. */
export const useSkipped = create(() => ({}));

export function noteSkipped(result) {
  if (result.round) useSkipped.setState({ [result.round.id]: result.skipped });
  return result;
}
