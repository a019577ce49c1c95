import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBookingRule } from '@/hooks/useBookingRules';
import { useMembers } from '@/hooks/useMembers';
import { useProperties } from '@/hooks/useProperties';
import { isPermanentError } from '@/services/api/errors';
import type { BookingRuleDetail, Member, Property } from '@/services/api/generated';

export type LoadedRule = { rule: BookingRuleDetail; property: Property; members: Member[] };

type RuleLoaderProps = {
  /** The header's title while there is no rule to show. */
  title: string;
  children: (loadedRule: LoadedRule) => ReactNode;
};

/** Renders the screen of the route's `ruleId`, or else its loading, error or missing state. */
export function RuleLoader({ title, children }: RuleLoaderProps) {
  const { ruleId } = useLocalSearchParams<{ ruleId: string }>();
  const queries = [useBookingRule(ruleId), useProperties(), useMembers()] as const;
  const [{ data: rule, error }, { data: properties }, { data: members }] = queries;
  const property = properties?.find(({ id }) => id === rule?.propertyId);
  if (rule && property && members) return children({ rule, property, members });

  const pendingQuery = queries.find(({ data }) => data === undefined);
  return (
    <Screen header={<ScreenHeader title={title} fallbackHref="/calendar" />}>
      {pendingQuery && !isPermanentError(error) ? (
        <QueryView<unknown> query={pendingQuery}>{() => null}</QueryView>
      ) : (
        <EmptyState
          icon="sunny"
          title="This season is no longer on the calendar"
          action={{ label: 'Open the calendar', onPress: () => router.dismissTo('/calendar') }}
        />
      )}
    </Screen>
  );
}
