import type { Span } from '@pumpfoil/core/recording/recording';
import { type ReactNode, useMemo, useState } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useFormat } from '../features/auth/account';
import { Text } from '../ui/text';
import { HAIRLINE, makeStyles, space, useTheme } from '../ui/theme';
import { type Band, type Lane, layOutChart, shareOf } from './layout.ts';
import { Plot } from './plot';
import { ScrubArea } from './scrub-area';

interface TimeChartProps {
  /** What the chart shows, for screen readers. */
  label: string;
  span: Span;
  lanes: Lane[];
  band?: Band;
  /** Gets the time under the finger. */
  onScrub?: (t: number) => void;
  /** Drawn over the plot, such as a `ChartCursor`. */
  children?: ReactNode;
}

const VALUE_AXIS_WIDTH = 28;
const LABEL_HEIGHT = 20;
const TIME_LABEL_WIDTH = 56;
const MAX_LABEL_SCALE = 1.15;

const percent = (share: number): DimensionValue => `${share * 100}%`;

/** Lines over time. The axes are ordinary text, so they need no font in Skia and show before it has loaded. */
export function TimeChart({ label, span, lanes, band, onScrub, children }: TimeChartProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const { height, shapes, valueTicks, timeTicks } = useMemo(() => layOutChart(span, lanes, band), [span, lanes, band]);

  const scrub = (x: number) => {
    const share = Math.min(1, Math.max(0, x / width));
    onScrub?.(span.startT + share * (span.endT - span.startT));
  };

  const tickLabel = { variant: 'caption', color: 'muted', maxFontSizeMultiplier: MAX_LABEL_SCALE } as const;
  return (
    <View style={styles.chart}>
      <ScrubArea onScrub={scrub}>
        <View
          accessible
          role="img"
          aria-label={label}
          style={{ height }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View style={styles.layer}>
            {width > 0 && <Plot shapes={shapes} width={width} height={height} ground={colors.ground} />}
          </View>
          <View style={styles.layer}>
            {valueTicks.map(({ value, at }) => (
              <View key={at} style={[styles.gridLine, { top: percent(at) }]}>
                <Text {...tickLabel} align="right" style={styles.valueLabel}>
                  {format.number(value)}
                </Text>
              </View>
            ))}
            {timeTicks.map(({ value, at }) => (
              <Text key={value} {...tickLabel} align="center" style={[styles.timeLabel, { left: percent(at) }]}>
                {at < 0.96 && format.clock(value)}
              </Text>
            ))}
            {children}
          </View>
        </View>
      </ScrubArea>
    </View>
  );
}

/** An upright line through a `TimeChart` at one time. */
export function ChartCursor({ span, t }: { span: Span; t: number }) {
  const styles = useStyles();
  return <View style={[styles.cursor, { left: percent(shareOf(span, t)) }]} />;
}

const useStyles = makeStyles((colors) => ({
  chart: { paddingLeft: VALUE_AXIS_WIDTH, paddingBottom: LABEL_HEIGHT + space.xs, userSelect: 'none' },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  gridLine: { position: 'absolute', left: 0, right: 0, height: HAIRLINE, backgroundColor: `${colors.muted}33` },
  valueLabel: {
    position: 'absolute',
    left: -VALUE_AXIS_WIDTH - space.sm,
    width: VALUE_AXIS_WIDTH + space.xs,
    top: -LABEL_HEIGHT / 2,
  },
  timeLabel: {
    position: 'absolute',
    top: '100%',
    width: TIME_LABEL_WIDTH,
    marginLeft: -TIME_LABEL_WIDTH / 2,
    marginTop: space.xs,
  },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 2, marginLeft: -1, backgroundColor: colors.ink },
}));
