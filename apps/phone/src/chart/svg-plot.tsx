import { area, line } from 'd3-shape';
import { Fragment } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { dotRadiusFor, FILL_OPACITY, type PlotPoint, type PlotProps } from './layout.ts';

/** The plot of a browser that has no WebGL, or has not loaded Skia yet. */
export function SvgPlot({ shapes, width, height }: PlotProps) {
  const xOf = ({ x }: PlotPoint) => x * width;
  const yOf = ({ y }: PlotPoint) => (y ?? 0) * height;
  const measured = ({ y }: PlotPoint) => y !== null;

  return (
    <Svg width={width} height={height}>
      {shapes.bands.map(({ from, to, color }) => (
        <Rect key={color + from} x={from * width} width={(to - from) * width} height={height} fill={color} />
      ))}
      {shapes.lines.map(({ points, color, width: strokeWidth, floor }) => (
        <Fragment key={color}>
          {floor !== null && (
            <Path
              d={area(xOf, floor * height, yOf).defined(measured)(points) ?? ''}
              fill={color}
              opacity={FILL_OPACITY}
            />
          )}
          <Path
            d={line(xOf, yOf).defined(measured)(points) ?? ''}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </Fragment>
      ))}
      {shapes.dots.flatMap(({ points, color }) =>
        points.map((point) => (
          <Circle
            key={color + point.x}
            cx={xOf(point)}
            cy={yOf(point)}
            r={dotRadiusFor(points.length, width)}
            fill={color}
          />
        )),
      )}
    </Svg>
  );
}
