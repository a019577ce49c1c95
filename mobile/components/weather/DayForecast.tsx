import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWeatherUnits } from '@/hooks/useWeatherUnits';
import type { ForecastDay } from '@/services/api/generated';
import { listHoursOfDay, type CurrentForecast } from '@/utils/forecast';

import { ChartCard } from './ChartCard';
import { buildHourlySeries } from './hourlySeries';
import { SunSummary } from './SunSummary';

type DayForecastProps = { forecast: CurrentForecast; day: ForecastDay };

/** The sun times and hourly charts of one day. */
export function DayForecast({ forecast, day }: DayForecastProps) {
  const units = useWeatherUnits();
  const hours = listHoursOfDay(forecast.hours, day.date);
  const currentTime = day === forecast.today ? forecast.currentTime : undefined;

  return (
    <>
      <SunSummary day={day} />
      {hours.length > 0 ? (
        buildHourlySeries(hours, units).map((series) => (
          <ChartCard key={series.title} series={series} currentTime={currentTime} />
        ))
      ) : (
        <Card>
          <EmptyState icon="time" title="No hourly forecast for this day" />
        </Card>
      )}
    </>
  );
}
