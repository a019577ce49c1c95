import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ForecastDay } from '@/services/api/generated';
import { spacing } from '@/theme';
import { formatTime } from '@/utils/formatDate';
import { MISSING_VALUE } from '@/utils/weatherUnits';

import { describeUvIndex } from './describeWeather';

/** Sunrise, sunset and the UV index of one day. */
export function SunSummary({ day: { polar, sunrise, sunset, uvIndex } }: { day: ForecastDay }) {
  return (
    <Card style={styles.card}>
      {polar === 'day' && <SummaryItem label="Midnight sun" value="Sun is up all day" />}
      {polar === 'night' && <SummaryItem label="Polar night" value="Sun doesn’t rise" />}
      {!polar && (
        <>
          <SummaryItem label="Sunrise" value={sunrise && formatTime(sunrise)} />
          <SummaryItem label="Sunset" value={sunset && formatTime(sunset)} />
        </>
      )}
      <SummaryItem
        label="UV index"
        value={uvIndex === undefined ? undefined : describeUvIndex(uvIndex).text}
      />
    </Card>
  );
}

function SummaryItem({ label, value = MISSING_VALUE }: { label: string; value?: string }) {
  return (
    <View accessible style={styles.item}>
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <Text variant="section">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingVertical: spacing.md },
  item: { flexGrow: 1 },
});
