import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadDrawings } from '../skia/load-drawings';
import { ErrorBoundary } from '../ui/error-boundary';
import type { PlotProps } from './layout.ts';
import { SvgPlot } from './svg-plot';

/** The map has drawn by then. Starting Skia sooner would hold it up. */
const LOAD_AFTER_MS = 1500;

let webGl: boolean | undefined;

function hasWebGl(): boolean {
  webGl ??= document.createElement('canvas').getContext('webgl2') !== null;
  return webGl;
}

/**
 * Skia is 8 MB in a browser and needs WebGL, so the chart neither waits for it nor depends on it. Skia's canvas is
 * clear until its first frame and then covers the plain plot, which goes once it would have to be drawn again.
 */
export function Plot(props: PlotProps) {
  const [drawings, setDrawings] = useState<Awaited<ReturnType<typeof loadDrawings>>>();
  const [coveredShapes, setCoveredShapes] = useState(props.shapes);
  if (!drawings && coveredShapes !== props.shapes) setCoveredShapes(props.shapes);

  useEffect(() => {
    // Offline, the plain plot stays.
    const timer = setTimeout(() => hasWebGl() && loadDrawings().then(setDrawings, () => {}), LOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const plain = <SvgPlot {...props} />;
  return (
    <ErrorBoundary fallback={plain}>
      {coveredShapes === props.shapes && plain}
      <View style={StyleSheet.absoluteFill}>{drawings && <drawings.SkiaPlot {...props} />}</View>
    </ErrorBoundary>
  );
}
