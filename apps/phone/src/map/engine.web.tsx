import { useEffect, useState } from 'react';
import type { MapMarkerProps, MapProps } from './description.ts';

/** The first screen has drawn by then. */
const PRELOAD_AFTER_MS = 300;

/** MapLibre is a megabyte of script, which no screen should wait for. */
let engine: typeof import('./maplibre/maplibre-map') | undefined;

async function loadEngine(): Promise<void> {
  engine ??= await import('./maplibre/maplibre-map');
  engine.startWorker();
}

/** Loads the map's code ahead of need, so that a track still draws after the network has gone. */
export function PreloadMap() {
  useEffect(() => {
    // A map that is opened later tries again.
    const timer = setTimeout(() => loadEngine().catch(() => {}), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
}

export function MapEngine(props: MapProps) {
  const [loading, setLoading] = useState<{ error?: unknown }>({});
  useEffect(() => {
    loadEngine().then(
      () => setLoading({}),
      (error: unknown) => setLoading({ error }),
    );
  }, []);
  if (loading.error) throw loading.error;
  return engine && <engine.MapLibreMap {...props} />;
}

export function MapMarker(props: MapMarkerProps) {
  return engine && <engine.MapLibreMarker {...props} />;
}
