import { speedMsFrom } from '../units.ts';

// What a pumped foil can do, from about 1,000 hours of recordings published by pumpfoil.org.

/** The fastest real peak is about 29 km/h. */
export const MAX_FOIL_SPEED_MS = speedMsFrom('kmh', 35);

/** 99% of runs average under 18.6 km/h. */
export const MAX_AVERAGE_SPEED_MS = speedMsFrom('kmh', 27);

/** A submerged watch reports up to 11 km/h, while the median run averages 13.4. */
export const MAX_JITTER_SPEED_MS = speedMsFrom('kmh', 11);

/** A foil that is not pumped has stalled by then. */
export const MAX_GLIDE_MS = 12_000;

/** The wrist alone can carry a run this far without a fix. */
export const MAX_BLIND_MS = 60_000;
