import { StyleSheet } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Audience } from '@/services/api/generated';

const OPTIONS = [
  { value: 'family', label: 'Family' },
  { value: 'community', label: 'Community' },
] as const;

type AudienceControlProps = { value: Audience; onChange: (audience: Audience) => void };

export function AudienceControl(props: AudienceControlProps) {
  return <SegmentedControl options={OPTIONS} style={styles.control} {...props} />;
}

/** Reads the `audience` parameter of a route, which a link may omit or misspell. */
export function parseAudience(parameter: string | undefined): Audience {
  return parameter === 'community' ? 'community' : 'family';
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, flexShrink: 1 },
});
