import { Fill, Rect } from '@shopify/react-native-skia';
import { Fragment } from 'react';
import { Area, CartesianChart, Line, type PointsArray, Scatter } from 'victory-native';
import { dotRadiusFor, FILL_OPACITY, type PlotPoint, type PlotProps } from './layout.ts';

const CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];
const NO_GRID = { lineWidth: 0, tickCount: 0 };
const Y_AXES = [NO_GRID];

export function SkiaPlot({ shapes, width, height, ground }: PlotProps) {
  const placed = (points: PlotPoint[]): PointsArray =>
    points.map(({ x, y }) => ({ x: x * width, y: y === null ? null : y * height, xValue: x, yValue: y }));

  return (
    <CartesianChart
      data={CORNERS}
      xKey="x"
      yKeys={['y']}
      xAxis={NO_GRID}
      yAxis={Y_AXES}
      explicitSize={{ width, height }}
    >
      {() => (
        <>
          <Fill color={ground} />
          {shapes.bands.map(({ from, to, color }) => (
            <Rect key={color + from} x={from * width} y={0} width={(to - from) * width} height={height} color={color} />
          ))}
          {shapes.lines.map(({ points, color, width: strokeWidth, floor }) => (
            <Fragment key={color}>
              {floor !== null && (
                <Area points={placed(points)} y0={floor * height} color={color} opacity={FILL_OPACITY} />
              )}
              <Line
                points={placed(points)}
                color={color}
                strokeWidth={strokeWidth}
                strokeJoin="round"
                strokeCap="round"
              />
            </Fragment>
          ))}
          {shapes.dots.map(({ points, color }) => (
            <Scatter key={color} points={placed(points)} radius={dotRadiusFor(points.length, width)} color={color} />
          ))}
        </>
      )}
    </CartesianChart>
  );
}
