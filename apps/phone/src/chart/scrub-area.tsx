import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { DRAG_SLOP, type ScrubAreaProps } from './scrub.ts';

export function ScrubArea({ onScrub, children }: ScrubAreaProps) {
  const scrub = ({ x }: { x: number }) => onScrub(x);
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_SLOP, DRAG_SLOP],
    failOffsetY: [-DRAG_SLOP, DRAG_SLOP],
    onUpdate: scrub,
  });
  const tap = useTapGesture({ runOnJS: true, maxDistance: DRAG_SLOP, onActivate: scrub });
  return <GestureDetector gesture={useCompetingGestures(drag, tap)}>{children}</GestureDetector>;
}
