import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/theme';
import type { CurrentForecast } from '@/utils/forecast';
import { formatDate } from '@/utils/formatDate';

import { getRange } from './chartScale';
import { DayForecast } from './DayForecast';
import { CONDITION_LABELS } from './describeWeather';
import { WeekRow } from './WeekRow';

type WeekForecastProps = { forecast: CurrentForecast; initialDate: string | undefined };

/** Lists the days ahead, above the hourly forecast of the selected one. */
export function WeekForecast({ forecast, initialDate }: WeekForecastProps) {
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const selectedDay = forecast.days.find(({ date }) => date === selectedDate) ?? forecast.today;
  const weekRange = getRange(
    forecast.days
      .flatMap(({ minTemperature, maxTemperature }) => [minTemperature, maxTemperature])
      .filter((temperature) => temperature !== undefined),
  );
  const { date, condition } = selectedDay;
  const dateText = formatDate(date, { withWeekday: true });

  return (
    <>
      <Card style={styles.card}>
        {forecast.days.map((day) => (
          <WeekRow
            key={day.date}
            day={day}
            weekRange={weekRange}
            isToday={day === forecast.today}
            isSelected={day === selectedDay}
            onPress={() => setSelectedDate(day.date)}
          />
        ))}
      </Card>
      <SectionHeader
        title={condition ? `${dateText} · ${CONDITION_LABELS[condition]}` : dateText}
      />
      <DayForecast key={date} forecast={forecast} day={selectedDay} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
});
