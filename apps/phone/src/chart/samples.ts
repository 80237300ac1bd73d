import type { Track } from '@pumpfoil/core/analysis/schema';
import type { Span } from '@pumpfoil/core/recording/recording';
import { bisectLeft, bisectRight, greatest, groups, least } from 'd3-array';

/** A null value is a gap: no line leads through it. */
export interface Sample {
  t: number;
  value: number | null;
}

/** About one to a point of a phone's width. */
const BUCKETS = 320;

/** One value per fix of a track, within a span, thinned out for drawing. */
export function trackSamples(track: Pick<Track, 't' | 'breaks'>, values: (number | null)[], span: Span): Sample[] {
  const breaks = new Set(track.breaks);
  const samples: Sample[] = [];
  const end = bisectRight(track.t, span.endT);
  for (let index = bisectLeft(track.t, span.startT); index < end; index++) {
    const t = track.t[index];
    if (breaks.has(index)) samples.push({ t, value: null });
    samples.push({ t, value: values[index] });
  }
  const bucketMs = (span.endT - span.startT) / BUCKETS || 1;
  return groups(samples, ({ t }) => Math.floor((t - span.startT) / bucketMs)).flatMap(([, bucket]) => thinned(bucket));
}

/** Keeps a bucket's lowest and highest value, and its first and last gap with the values beside them. */
function thinned(bucket: Sample[]): Sample[] {
  const measured = bucket.filter(({ value }) => value !== null);
  const kept = new Set([least(measured, ({ value }) => value), greatest(measured, ({ value }) => value)]);
  const isGap = ({ value }: Sample) => value === null;
  for (const gap of [bucket.findIndex(isGap), bucket.findLastIndex(isGap)]) {
    if (gap >= 0) for (const index of [gap - 1, gap, gap + 1]) kept.add(bucket[index]);
  }
  return bucket.filter((sample) => kept.has(sample));
}
