import type { Position } from '@pumpfoil/core/geo';
import { useEffect, useState } from 'react';
import { useSpots } from './queries.ts';

const TYPING_PAUSE_MS = 200;

/** A search field's text and the spots that it finds, nearest to `near` first. */
export function useSpotSearch(near: Position | undefined, options?: { enabled: boolean }) {
  const [text, setText] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(setQ, TYPING_PAUSE_MS, text.trim());
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, q, ...useSpots({ q: q || undefined, ...near }, options) };
}

export type SpotSearch = ReturnType<typeof useSpotSearch>;
