import type { PowerModel } from '@pumpfoil/core/foils/power';
import { line } from 'd3-shape';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { typeStyles, useTheme } from '../../../ui/theme';
import { useFormat } from '../../auth/account';
import { type CurvePoint, layOutCurve } from './curve-layout.ts';
import { t } from './strings.ts';

const HEIGHT = 220;
/** Room for the axes' labels. */
const MARGIN = { top: 28, right: 8, bottom: 24, left: 36 };
const FLOOR = HEIGHT - MARGIN.bottom;
/** The speed's unit takes the end of its axis. */
const UNIT_WIDTH = 44;

/** Power over speed: dashed below the stall, with a ring at the easiest speed and a dot at the most efficient. */
export function PowerCurve({ model }: { model: PowerModel }) {
  const { colors } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const { stalled, flying, easiest, mostEfficient, powerTicks, speedTicks } = layOutCurve(model, format.units);

  const xAt = (share: number) => MARGIN.left + share * (width - MARGIN.left - MARGIN.right);
  const yAt = (share: number) => MARGIN.top + share * (FLOOR - MARGIN.top);
  const centre = ({ x, y }: CurvePoint) => ({ cx: xAt(x), cy: yAt(y) });
  const pathOf = (points: CurvePoint[]) => line()(points.map(({ x, y }) => [xAt(x), yAt(y)])) ?? '';
  const { fontFamily, fontSize } = typeStyles.caption;
  const label = { fill: colors.muted, fontFamily, fontSize };

  return (
    <View
      accessible
      role="img"
      aria-label={t('curve')}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <SvgText {...label} x={MARGIN.left - 6} y={fontSize} textAnchor="end">
            W
          </SvgText>
          {powerTicks.map(({ value, at }) => (
            <Fragment key={value}>
              <Line x1={xAt(0)} x2={xAt(1)} y1={yAt(at)} y2={yAt(at)} stroke={colors.rule} />
              <SvgText {...label} x={MARGIN.left - 6} y={yAt(at) + 5} textAnchor="end">
                {String(value)}
              </SvgText>
            </Fragment>
          ))}
          {speedTicks
            .filter(({ at }) => xAt(at) < width - UNIT_WIDTH)
            .map(({ value, at }) => (
              <SvgText key={value} {...label} x={xAt(at)} y={HEIGHT - 4} textAnchor="middle">
                {format.number(value, Number.isInteger(value) ? 0 : 1)}
              </SvgText>
            ))}
          <SvgText {...label} x={width} y={HEIGHT - 4} textAnchor="end">
            {format.speedUnit}
          </SvgText>
          <Path d={pathOf(stalled)} fill="none" stroke={colors.muted} strokeWidth={1.5} strokeDasharray="3 4" />
          <Path d={pathOf(flying)} fill="none" stroke={colors.ink} strokeWidth={2.5} strokeLinecap="round" />
          <Path d={pathOf([mostEfficient, { ...mostEfficient, y: 1 }])} stroke={colors.accent} strokeWidth={1.5} />
          <Circle {...centre(easiest)} r={4.5} fill={colors.ground} stroke={colors.ink} strokeWidth={2} />
          <Circle {...centre(mostEfficient)} r={6} fill={colors.accent} />
        </Svg>
      )}
    </View>
  );
}
