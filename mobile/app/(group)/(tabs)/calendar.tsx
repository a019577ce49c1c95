import { StyleSheet } from 'react-native';

import { CalendarContent } from '@/components/calendar/CalendarContent';
import { NoPropertiesState } from '@/components/property/NoPropertiesState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useProperties } from '@/hooks/useProperties';
import { useRefetchActiveQueries } from '@/hooks/useRefetchActiveQueries';

export default function CalendarScreen() {
  const propertiesQuery = useProperties();
  const refetchQueries = useRefetchActiveQueries();

  return (
    <Screen wide onRefresh={refetchQueries} contentStyle={styles.content}>
      <QueryView query={propertiesQuery}>
        {(properties) =>
          properties.length > 0 ? (
            <CalendarContent properties={properties} />
          ) : (
            <NoPropertiesState />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0 },
});
