import type { Position } from '@pumpfoil/core/geo';
import { useState } from 'react';
import { useSearchText } from '../../ui/use-search-text.ts';
import { useSpots } from './queries.ts';

/** A search field's text and the spots that it finds, nearest to `near` first. */
export function useSpotSearch(near: Position | undefined, options?: { enabled: boolean }) {
  const [text, setText] = useState('');
  const q = useSearchText(text);
  return { text, setText, q, ...useSpots({ q: q || undefined, ...near }, options) };
}

export type SpotSearch = ReturnType<typeof useSpotSearch>;
