import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { WeatherState } from '@/hooks/useWeather';
import type { Property } from '@/services/api/generated';
import { spacing } from '@/theme';
import { isAdmin } from '@/utils/roles';

/** The height of the card's forecast, so that Home does not shift when it arrives. */
const LOADING_HEIGHT = 143;

type NoForecastStateProps = {
  property: Property;
  weather: WeatherState;
  /** Draws one row, which leaves room for the rest of Home. */
  isCompact?: boolean;
};

/** Says why there is no forecast to show, and offers the next action. */
export function NoForecastState({ property, weather, isCompact }: NoForecastStateProps) {
  const canEdit = isAdmin(useCurrentGroup());
  const isOnline = useIsOnline();
  const Message = isCompact ? MessageRow : EmptyState;
  const { hasLocation, isFetching, refetch } = weather;

  if (!hasLocation) {
    const addAction = {
      label: 'Add',
      accessibilityLabel: 'Add location',
      onPress: () => router.push(`/properties/${property.id}`),
    };
    return (
      <Message
        icon="partly-sunny"
        title="No weather yet"
        message={
          canEdit ? 'Add a location to see the forecast.' : 'Ask an admin to add a location.'
        }
        action={canEdit ? addAction : undefined}
      />
    );
  }
  if (isFetching) {
    return (
      <View style={styles.loading}>
        <LoadingState />
      </View>
    );
  }
  return (
    <Message
      icon="cloud-offline"
      title="Forecast unavailable"
      message={isOnline ? undefined : 'It will load when you are back online.'}
      action={isOnline ? { label: 'Retry', onPress: refetch } : undefined}
    />
  );
}

function MessageRow({ icon, title, message, action }: ComponentProps<typeof EmptyState>) {
  return (
    <View style={styles.row}>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={message}
        control={action && <Button variant="link" style={styles.action} {...action} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, minHeight: LOADING_HEIGHT },
  row: { marginVertical: -spacing.sm },
  action: { alignItems: 'flex-end' },
});
