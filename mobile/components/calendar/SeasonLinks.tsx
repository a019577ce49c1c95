import { StyleSheet, View } from 'react-native';

import { describeRuleStatus } from '@/components/bookingRule/describeRule';
import { CalendarLinkRow } from '@/components/calendar/CalendarLinkRow';
import { SEASON_MARK_OPACITY, type SeasonMark } from '@/components/calendar/seasonMarks';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useTheme } from '@/theme';
import { getMonth } from '@/utils/dates';

type SeasonLinksProps = { month: string; seasons: SeasonMark[]; today: string };

/** The legend of the season marks in `month`. Each row opens its season. */
export function SeasonLinks({ month, seasons, today }: SeasonLinksProps) {
  const opacity = SEASON_MARK_OPACITY[useTheme().scheme];
  const userId = useCurrentUser().id;
  return seasons
    .filter(({ rule }) => getMonth(rule.seasonStart) <= month && month <= getMonth(rule.seasonEnd))
    .map(({ rule, property }) => (
      <CalendarLinkRow
        key={rule.id}
        title={`${rule.name} · ${property.name}`}
        detail={describeRuleStatus(rule, userId, today)}
        href={`/seasons/${rule.id}`}
        leading={<View style={[styles.swatch, { backgroundColor: property.color, opacity }]} />}
      />
    ));
}

const styles = StyleSheet.create({
  swatch: { width: 24, height: 16, borderRadius: 4 },
});
