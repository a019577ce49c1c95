import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { formatHour } from '@/utils/formatDate';
import { joinDateTime, splitDateTime } from '@/utils/localDateTime';
import { formatNumber } from '@/utils/weatherUnits';

import { ChartPlot, PLOT_HEIGHT } from './ChartPlot';
import { getTimeX } from './chartScale';
import { ChartTooltip } from './ChartTooltip';
import { describePoint, type ChartPoint, type HourlySeries } from './hourlySeries';
import { useChartCursor } from './useChartCursor';

const AXIS_TIMES = ['06:00', '12:00', '18:00'];
const TIME_LABEL_WIDTH = 60;
/** A screen reader hears every third point. */
const SPOKEN_POINT_INTERVAL = 3;

const axisTextProps = { variant: 'caption', tone: 'muted', maxFontSizeMultiplier: 1.2 } as const;

export type HourlyChartProps = {
  series: HourlySeries;
  /** The local date-time to mark, on today's chart. */
  currentTime: string | undefined;
};

/** A day's values with their axes, and a tooltip for the hour under the finger. */
export function HourlyChart({ series, currentTime }: HourlyChartProps) {
  const { title, points, axis, unit } = series;
  const { width, onLayout } = useLayoutWidth();
  const { cursorX, gesture } = useChartCursor(`${title} cursor`);
  const selectedPoint =
    cursorX === undefined ? undefined : findNearestPoint(points, cursorX, width);
  const { date } = splitDateTime(points[0].time);

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        <Text {...axisTextProps}>{formatNumber(axis.max, unit)}</Text>
        <Text {...axisTextProps}>{formatNumber(axis.min, unit)}</Text>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={describeSeries(series)}
          collapsable={false}
          onLayout={onLayout}
          style={styles.plot}
        >
          <ChartPlot
            series={series}
            width={width}
            currentTime={currentTime}
            selectedPoint={selectedPoint}
          />
          {AXIS_TIMES.map((time) => joinDateTime(date, time)).map((time) => (
            <Text
              key={time}
              style={[styles.timeLabel, { left: getTimeX(time, width) - TIME_LABEL_WIDTH / 2 }]}
              {...axisTextProps}
            >
              {formatHour(time)}
            </Text>
          ))}
          {selectedPoint && (
            <ChartTooltip
              text={describePoint(selectedPoint, unit)}
              x={getTimeX(selectedPoint.time, width)}
              chartWidth={width}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

function findNearestPoint(points: ChartPoint[], x: number, chartWidth: number): ChartPoint {
  const distances = points.map(({ time }) => Math.abs(getTimeX(time, chartWidth) - x));
  return points[distances.indexOf(Math.min(...distances))];
}

function describeSeries({ title, points, unit }: HourlySeries): string {
  const descriptions = points
    .filter((_, index) => index % SPOKEN_POINT_INTERVAL === 0)
    .map((point) => describePoint(point, unit));
  return `${title} by hour: ${descriptions.join(', ')}`;
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  // The labels overhang the plot, which centers each on its grid line.
  valueAxis: { width: 30, height: PLOT_HEIGHT + 6, marginTop: -3, justifyContent: 'space-between' },
  plot: { flex: 1, height: PLOT_HEIGHT + 14 },
  timeLabel: {
    position: 'absolute',
    top: PLOT_HEIGHT,
    width: TIME_LABEL_WIDTH,
    textAlign: 'center',
  },
});
