import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** What was typed, as it stood at the last pause in typing. */
export function useAfterPause(typed: string): string {
  const [paused, setPaused] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return paused;
}
