import { useEffect, useEffectEvent, useState } from 'react';

const FRAME_MS = 100;
const WHOLE_REPLAY_MS = 40_000;
const SLOWEST_SPEED = 10;

/** The moment being shown. Until it is moved it is the trail's end, also as that grows. */
export default function usePlayback({ startMs, endMs }) {
  const [chosenMs, setChosenMs] = useState(null);
  const [playing, setPlaying] = useState(false);
  const atMs = chosenMs ?? endMs;

  function seek(ms) {
    setChosenMs(ms < endMs ? Math.max(startMs, ms) : null);
    if (ms >= endMs) setPlaying(false);
  }

  const advance = useEffectEvent(() =>
    seek(atMs + FRAME_MS * Math.max(SLOWEST_SPEED, (endMs - startMs) / WHOLE_REPLAY_MS)),
  );
  useEffect(() => {
    const timer = playing && setInterval(() => advance(), FRAME_MS);
    return () => clearInterval(timer);
  }, [playing]);

  function toggle() {
    if (chosenMs === null) setChosenMs(startMs);
    setPlaying(!playing);
  }

  return { atMs, playing, seek, toggle };
}
