import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Property } from '@/services/api/generated';
import type { CurrentForecast } from '@/utils/forecast';
import { formatLocalDateTime, formatTime } from '@/utils/formatDate';

type LastUpdatedLabelProps = { forecast: CurrentForecast; property: Property };

/** The time of a cached forecast. It names the property when the device's clock differs. */
export function LastUpdatedLabel({ forecast, property }: LastUpdatedLabelProps) {
  const { fetchTime, today, isDeviceTimeZone } = forecast;
  const isFromToday = fetchTime.startsWith(today.date);
  return (
    <Text variant="caption" tone="muted" style={styles.label}>
      Last updated {isFromToday ? formatTime(fetchTime) : formatLocalDateTime(fetchTime)}
      {!isDeviceTimeZone && ` (${property.name} time)`}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { textAlign: 'center' },
});
