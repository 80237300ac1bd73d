import { type PointerEvent, useRef } from 'react';
import { DRAG_SLOP, type ScrubAreaProps } from './scrub.ts';

/**
 * Pointer events, since the gesture library and its animations would be a quarter of the first script. The browser
 * cancels a pointer that scrolls, and so it never ends here.
 */
export function ScrubArea({ onScrub, children }: ScrubAreaProps) {
  const press = useRef({ startX: 0, isDrag: false });

  function begin({ currentTarget, pointerId, clientX }: PointerEvent) {
    currentTarget.setPointerCapture(pointerId);
    press.current = { startX: clientX, isDrag: false };
  }

  function follow({ currentTarget, pointerId, clientX, type }: PointerEvent) {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    press.current.isDrag ||= Math.abs(clientX - press.current.startX) > DRAG_SLOP;
    if (press.current.isDrag || type === 'pointerup') onScrub(clientX - currentTarget.getBoundingClientRect().left);
  }

  return (
    <div style={{ touchAction: 'pan-y' }} onPointerDown={begin} onPointerMove={follow} onPointerUp={follow}>
      {children}
    </div>
  );
}
