import { area, curveMonotoneX } from 'd3-shape';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { getTintColor, useTheme } from '@/theme';

import { getFraction, getTimeX, HOURS_PER_DAY, type Range } from './chartScale';
import type { ChartPoint, HourlySeries } from './hourlySeries';

export const PLOT_HEIGHT = 66;
const DOT_RADIUS = 5;
const TOP_Y = DOT_RADIUS;
const BOTTOM_Y = PLOT_HEIGHT - DOT_RADIUS;
const BAR_WIDTH_RATIO = 0.75;

type ShapeProps = { series: HourlySeries; width: number };

type ChartPlotProps = ShapeProps & {
  currentTime: string | undefined;
  selectedPoint: ChartPoint | undefined;
};

/** Draws a series between two grid lines, and marks the current time and the selected point. */
export function ChartPlot({ series, width, currentTime, selectedPoint }: ChartPlotProps) {
  const { colors } = useTheme();
  const Shape = series.shape === 'bars' ? Bars : FilledLine;

  function getVerticalLine(time: string) {
    const x = getTimeX(time, width);
    return { x1: x, x2: x, y1: 0, y2: BOTTOM_Y };
  }

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {[TOP_Y, BOTTOM_Y].map((y) => (
        <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
      ))}
      <Shape series={series} width={width} />
      {currentTime && (
        <Line {...getVerticalLine(currentTime)} stroke={colors.inputBorder} strokeDasharray="2 3" />
      )}
      {selectedPoint && <Line {...getVerticalLine(selectedPoint.time)} stroke={colors.text} />}
      {selectedPoint?.value !== undefined && series.shape === 'line' && (
        <Circle
          cx={getTimeX(selectedPoint.time, width)}
          cy={getValueY(selectedPoint.value, series.axis)}
          r={DOT_RADIUS}
          fill={series.color}
        />
      )}
    </Svg>
  );
}

/** A missing value leaves a gap, and the round cap draws an isolated value as a dot. */
function FilledLine({ series: { points, axis, color }, width }: ShapeProps) {
  const buildAreaPath = area<ChartPoint>()
    .defined(({ value }) => value !== undefined)
    .curve(curveMonotoneX)
    .x(({ time }) => getTimeX(time, width))
    .y0(BOTTOM_Y)
    .y1(({ value = 0 }) => getValueY(value, axis));
  const buildLinePath = buildAreaPath.lineY1();

  return (
    <>
      <Path d={buildAreaPath(points) ?? ''} fill={getTintColor(color)} />
      <Path
        d={buildLinePath(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </>
  );
}

function Bars({ series: { points, axis, color }, width }: ShapeProps) {
  const barWidth = (width / HOURS_PER_DAY) * BAR_WIDTH_RATIO;
  return points.map(({ time, value = 0 }, index) => {
    const y = getValueY(value, axis);
    return (
      <Rect
        // The end of DST repeats a time.
        key={index}
        x={getTimeX(time, width) - barWidth / 2}
        y={y}
        width={barWidth}
        height={BOTTOM_Y - y}
        rx={2}
        fill={color}
      />
    );
  });
}

function getValueY(value: number, axis: Range): number {
  return BOTTOM_Y - getFraction(value, axis) * (BOTTOM_Y - TOP_Y);
}
