import type { Span } from '@pumpfoil/core/recording/recording';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ChartCursor, TimeChart } from '../../../chart/time-chart';
import { useFormat } from '../../auth/account';
import { ChartKey } from './chart-key';
import { lanesOf } from './chart-lanes.ts';
import { ChartReadout } from './chart-readout';
import { useCursor, useMoveCursor } from './cursor';
import { useDataColors } from './data-colors.ts';
import { glidesOf, pumpsOf, type Ride } from './ride.ts';
import { t } from './strings.ts';

interface RideChartProps {
  ride: Ride;
  span: Span;
  /** The span is one stretch: its pumps and glides show, where a whole session shows its runs. */
  zoomed: boolean;
}

export function RideChart({ ride, span, zoomed }: RideChartProps) {
  const { units } = useFormat();
  const colors = useDataColors();
  const moveCursor = useMoveCursor();
  const lanes = useMemo(() => lanesOf(ride, { span, zoomed, units, colors }), [ride, span, zoomed, units, colors]);
  const band = useMemo(
    () =>
      zoomed
        ? { spans: glidesOf(ride, span), color: colors.glideShade }
        : { spans: ride.runs, color: colors.foilingShade },
    [ride, span, zoomed, colors],
  );
  const heartRate = lanes.length > 1;
  const shaded = band.spans.length > 0;
  const title = t(heartRate ? 'chart' : 'speedMs');

  return (
    <View>
      <ChartReadout title={title} track={ride.track} span={span} />
      <TimeChart label={title} span={span} lanes={lanes} band={band} onScrub={moveCursor}>
        <Cursor span={span} />
      </TimeChart>
      <ChartKey
        heartRate={heartRate}
        foiling={!zoomed && shaded}
        pumps={zoomed && pumpsOf(ride, span).length > 0}
        glides={zoomed && shaded}
      />
    </View>
  );
}

function Cursor({ span }: { span: Span }) {
  const cursor = useCursor(span);
  return cursor !== null && <ChartCursor span={span} t={cursor} />;
}
