import type { Span } from '@pumpfoil/core/recording/recording';
import { speedIn } from '@pumpfoil/core/units';
import { useMemo } from 'react';
import { View } from 'react-native';
import type { Lane } from '../../../chart/layout.ts';
import { trackSamples } from '../../../chart/samples.ts';
import { ChartCursor, TimeChart } from '../../../chart/time-chart';
import { useFormat } from '../../auth/account';
import { ChartKey } from './chart-key';
import { ChartReadout } from './chart-readout';
import { useCursor, useMoveCursor } from './cursor';
import { useDataColors } from './data-colors.ts';
import { momentAt } from './moment.ts';
import { glidesOf, pumpsOf, type Ride } from './ride.ts';
import { t } from './strings.ts';

const SPEED_HEIGHT = 96;
const HEART_RATE_HEIGHT = 44;
/** More dots than this merge into a line on a phone. */
const MAX_PUMP_DOTS = 400;

interface RideChartProps {
  ride: Ride;
  span: Span;
  /** Shows each pump and glide. */
  zoomed: boolean;
}

export function RideChart({ ride, span, zoomed }: RideChartProps) {
  const { units } = useFormat();
  const colors = useDataColors();
  const moveCursor = useMoveCursor();

  const lanes = useMemo((): Lane[] => {
    const { track } = ride;
    const speeds = trackSamples(
      track,
      track.speedMs.map((speedMs) => speedIn(units, speedMs)),
      span,
    );
    const heartRates = track.hr ? trackSamples(track, track.hr, span) : [];
    const pumps = zoomed ? pumpsOf(ride, span) : [];
    const dots = (pumps.length > MAX_PUMP_DOTS ? [] : pumps).flatMap((time) => {
      const moment = momentAt(track, time);
      return moment ? [{ t: time, value: speedIn(units, moment.speedMs) }] : [];
    });
    const speed = {
      height: SPEED_HEIGHT,
      fromZero: true,
      lines: [{ samples: speeds, color: colors.speed, filled: true }],
      dots: { samples: dots, color: colors.pump },
    };
    const heartRate = { height: HEART_RATE_HEIGHT, lines: [{ samples: heartRates, color: colors.heartRate }] };
    return heartRates.some(({ value }) => value !== null) ? [speed, heartRate] : [speed];
  }, [ride, span, zoomed, units, colors]);

  const glides = useMemo(() => (zoomed ? glidesOf(ride, span) : []), [ride, span, zoomed]);
  const bands = useMemo(
    () => [
      { spans: ride.runs, color: colors.foilingShade },
      { spans: glides, color: colors.glideShade },
    ],
    [ride.runs, glides, colors],
  );

  return (
    <View>
      <ChartReadout track={ride.track} span={span} />
      <TimeChart label={t('chart')} span={span} lanes={lanes} bands={bands} onScrub={moveCursor}>
        <Cursor span={span} />
      </TimeChart>
      <ChartKey heartRate={lanes.length > 1} pumpsAndGlides={zoomed && ride.pumpTimes.length > 0} />
    </View>
  );
}

function Cursor({ span }: { span: Span }) {
  const cursor = useCursor(span);
  return cursor !== null && <ChartCursor span={span} t={cursor} />;
}
