import type { Span } from '@pumpfoil/core/recording/recording';
import { createContext, type ReactNode, use, useState } from 'react';
import { contains } from './ride.ts';

const CursorTime = createContext<number | null>(null);
const MoveCursor = createContext<(t: number) => void>(() => {});

/** The time that the rider points at on the chart. It changes every frame of a drag, and only its readers render. */
export function CursorProvider({ children }: { children: ReactNode }) {
  const [t, setT] = useState<number | null>(null);
  return (
    <MoveCursor value={setT}>
      <CursorTime value={t}>{children}</CursorTime>
    </MoveCursor>
  );
}

export const useMoveCursor = () => use(MoveCursor);

/** Null until the rider points at a time within the span. */
export function useCursor(span: Span): number | null {
  const t = use(CursorTime);
  return t !== null && contains(span, t) ? t : null;
}
