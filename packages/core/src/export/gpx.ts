import { bpmAt, cleanPulse } from '../analysis/heart-rate.ts';
import { sessionSpan } from '../analysis/spans.ts';
import { isFix } from '../import/activity.ts';
import type { Recording, TrackPoint } from '../recording/recording.ts';

const ROOT = [
  '<gpx version="1.1" creator="Pumpfoil" xmlns="http://www.topografix.com/GPX/1/1"',
  'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"',
  'xmlns:pumpfoil="urn:pumpfoil:gpx:1">',
].join(' ');

/** XML has no way to write most control characters, or half of a surrogate pair. */
const escaped = (text: string) =>
  text
    .replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, ' ')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');

/** Nothing for a value that is unknown. */
const element = (name: string, content: string | number | null | undefined) =>
  (content ?? '') === '' ? '' : `<${name}>${content}</${name}>`;

function trackPoint({ t, lat, lon, speedMs, hAccM }: TrackPoint, startTime: number, bpm: number | null): string {
  const garmin =
    element('gpxtpx:hr', bpm ? Math.round(bpm) : null) + element('gpxtpx:speed', (speedMs ?? -1) < 0 ? null : speedMs);
  const extensions = element('gpxtpx:TrackPointExtension', garmin) + element('pumpfoil:hAcc', hAccM);
  const content = element('time', new Date(startTime + t).toISOString()) + element('extensions', extensions);
  return `<trkpt lat="${lat.toFixed(8)}" lon="${lon.toFixed(8)}">${content}</trkpt>`;
}

/**
 * GPX 1.1 with a segment between pauses. Fixes that the receiver marked invalid are left out, since other programs
 * would draw them. GPX has no place for acceleration.
 */
export function sessionToGpx(recording: Recording, name: string): string {
  const startTime = Date.parse(recording.startedAt);
  const session = sessionSpan(recording);
  const points = recording.points.filter(
    ({ t, lat, lon, hAccM }) => isFix({ lat, lon }) && (hAccM ?? 0) >= 0 && t >= 0 && t <= session.endT,
  );
  const pulse = cleanPulse(recording, session);
  const pauseStarts = (recording.pauses ?? []).map(({ startT }) => startT).sort((a, b) => a - b);
  const lines: string[] = [];
  let nextPause = 0;
  points.forEach((point, i) => {
    const firstPause = nextPause;
    while (pauseStarts[nextPause] < point.t) nextPause++;
    if (i > 0 && nextPause > firstPause) lines.push('</trkseg>', '<trkseg>');
    lines.push(trackPoint(point, startTime, bpmAt(pulse, point.t)));
  });
  // Without the acceleration that showed the pumping, a declared land sport would void the runs on a new import.
  const sport = recording.accel.length > 0 ? undefined : recording.sport;
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    ROOT,
    element('metadata', element('time', new Date(startTime).toISOString())),
    `<trk>${element('name', escaped(name))}${element('type', sport && escaped(sport))}`,
    `<trkseg>\n${lines.join('\n')}\n</trkseg>`,
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}
