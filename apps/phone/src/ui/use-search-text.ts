import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** What to search for: a field's text, once the rider has paused in typing it. */
export function useSearchText(text: string): string {
  const [settled, setSettled] = useState(text.trim());
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, text.trim());
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
