import type { Analysis, RejectionReason, Run } from '@pumpfoil/core/analysis/schema';
import { type ImportNotice, NOTICE_MESSAGES } from '@pumpfoil/core/import/notices';
import { speedIn } from '@pumpfoil/core/units';

export interface Analysed {
  file: string;
  startedAt: string;
  rawDistanceM: number;
  elapsedMs: number;
  analysis: Analysis;
  notices?: ImportNotice[];
}

export interface Refused {
  file: string;
  error: { code: string; message: string };
}

const REASONS: Record<RejectionReason, string> = {
  vehicle: 'too fast for pumping',
  gps_drift: 'GPS drift',
  no_pumping: 'no pumping',
  land_sport: 'recorded as a land sport',
  excluded: 'excluded by the rider',
};

/** A name from an archive must not steer the terminal. */
const printable = (name: string) => name.replace(/\p{Cc}/gu, '?');
const kmh = (speedMs: number) => speedIn('kmh', speedMs).toFixed(1);
const perMinute = (hertz: number) => (hertz * 60).toFixed(0);
const whole = (value: number) => value.toFixed(0);
const tenths = (value: number) => value.toFixed(1);
const distance = (metres: number) => (metres < 999.5 ? `${whole(metres)} m` : `${(metres / 1000).toFixed(2)} km`);
const ifMeasured = (value: number | null, format: (value: number) => string) => (value === null ? '' : format(value));

/** 1:05, or 2:01:05 from an hour on. */
function clock(seconds: number): string {
  const total = Math.round(seconds);
  const [hours, minutes] = [Math.floor(total / 3600), Math.floor(total / 60) % 60];
  const parts = hours > 0 ? [hours, minutes, total % 60] : [minutes, total % 60];
  return parts.map((part, i) => String(part).padStart(i > 0 ? 2 : 1, '0')).join(':');
}

const RUN_COLUMNS: [heading: string, cell: (run: Run, index: number) => string][] = [
  ['Run', (_, index) => String(index + 1)],
  ['At', (run) => clock(run.startT / 1000)],
  ['Time', (run) => clock(run.durationS)],
  ['Metres', (run) => whole(run.distM)],
  ['Avg km/h', (run) => kmh(run.avgSpeedMs)],
  ['Top km/h', (run) => kmh(run.maxSpeedMs)],
  ['Pumps', (run) => ifMeasured(run.pumpCount, whole)],
  ['Per min', (run) => ifMeasured(run.avgPumpHz, perMinute)],
  ['m/pump', (run) => ifMeasured(run.distPerPumpM, tenths)],
  ['Glides', (run) => ifMeasured(run.glideCount, whole)],
  ['Avg bpm', (run) => ifMeasured(run.avgHr, whole)],
];

/** Leaves out the columns that no run has a value for. */
function runTable(runs: Run[]): string[] {
  const columns = RUN_COLUMNS.map(([heading, cell]) => [heading, ...runs.map(cell)])
    .filter(([, ...cells]) => cells.some(Boolean))
    .map((cells) => {
      const width = Math.max(...cells.map((cell) => cell.length));
      return cells.map((cell) => (cell || '-').padStart(width));
    });
  return columns[0].map((_, row) => columns.map((cells) => cells[row]).join('  '));
}

function rejectedByReason({ rejected }: Analysis): string[] {
  return [...Map.groupBy(rejected, ({ reason }) => reason)].map(([reason, stretches]) => {
    const metres = stretches.reduce((sum, { distM }) => sum + distM, 0);
    return `${distance(metres)} (${REASONS[reason]})`;
  });
}

function summary({ analysis: a }: Analysed): string[] {
  const rows = {
    Session: [clock(a.totalTimeS), distance(a.totalDistM), `GPS ${whole(a.gpsCoverage * 100)}% of the time`],
    'On foil': [clock(a.foilTimeS), distance(a.foilDistM)],
    Runs: [
      whole(a.runCount),
      ifMeasured(a.longestRunS, (seconds) => `longest ${clock(seconds)}`),
      a.startAttempts > 0 ? `${a.startSuccesses} of ${a.startAttempts} starts` : '',
    ],
    Speed: [
      ifMeasured(a.avgSpeedMs, (speed) => `${kmh(speed)} km/h`),
      ifMeasured(a.maxSpeedMs, (speed) => `top ${kmh(speed)}`),
      ifMeasured(a.max3sSpeedMs, (speed) => `best 3 s ${kmh(speed)}`),
    ],
    Pumps: [
      ifMeasured(a.pumpCount, whole),
      ifMeasured(a.avgPumpHz, (hertz) => `${perMinute(hertz)} a minute`),
      ifMeasured(a.distPerPumpM, (metres) => `${tenths(metres)} m each`),
    ],
    Glides: [ifMeasured(a.glideCount, whole), ifMeasured(a.longestGlideS, (seconds) => `longest ${tenths(seconds)} s`)],
    'Heart rate': [
      ifMeasured(a.avgHr, (bpm) => `${whole(bpm)} bpm`),
      ifMeasured(a.maxHr, (bpm) => `peak ${whole(bpm)}`),
    ],
    ...(a.rejected.length > 0 && { 'Not counted': rejectedByReason(a) }),
  };
  return Object.entries(rows).map(
    ([label, parts]) => label.padEnd(13) + (parts.filter(Boolean).join(', ') || 'no data'),
  );
}

export function formatReport(analysed: Analysed): string {
  const { file, startedAt, analysis, notices = [] } = analysed;
  const start = new Date(startedAt).toISOString().slice(0, 16).replace('T', ' ');
  const lines = [
    ...notices.map((notice) => `Note: ${NOTICE_MESSAGES[notice]}`),
    ...summary(analysed),
    ...(analysis.runs.length > 0 ? ['', ...runTable(analysis.runs)] : []),
  ];
  return [`${printable(file)}, ${start} UTC`, ...lines.map((line) => line && `  ${line}`), ''].join('\n');
}

export const formatRefusal = ({ file, error }: Refused): string => `${printable(file)}: ${error.message}`;
