import type { ReactElement } from 'react';

export interface ScrubAreaProps {
  /** Gets the distance of a tap or a sideways drag from the left edge. */
  onScrub(x: number): void;
  children: ReactElement;
}

/** A finger that moves this far sideways scrubs; one that first moves this far up or down scrolls the screen. */
export const DRAG_SLOP = 8;
