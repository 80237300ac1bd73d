import { lazy, Suspense } from 'react';
import { loadDrawings } from '../skia/load-drawings';
import { ErrorBoundary } from '../ui/error-boundary';
import type { PlotProps } from './layout.ts';
import { SvgPlot } from './svg-plot';

const LazyPlot = lazy(async () => {
  if (!document.createElement('canvas').getContext('webgl2')) return { default: SvgPlot };
  return { default: (await loadDrawings()).SkiaPlot };
});

/** Skia is 8 MB in a browser and needs WebGL, so the chart neither waits for it nor depends on it. */
export function Plot(props: PlotProps) {
  const plain = <SvgPlot {...props} />;
  return (
    <ErrorBoundary fallback={plain}>
      <Suspense fallback={plain}>
        <LazyPlot {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
