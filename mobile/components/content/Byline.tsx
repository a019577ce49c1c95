import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAgeText } from '@/hooks/useAgeText';
import { useCurrentGroup } from '@/hooks/useGroups';
import type { Author } from '@/services/api/generated';

type BylineProps = {
  item: { author: Author; createdAt: string; edited: boolean };
  /** Set where people from several groups write. */
  showsGroupName: boolean;
  isCompact?: boolean;
};

/** Who wrote a post or a comment, and when. */
export function Byline({ item, showsGroupName, isCompact }: BylineProps) {
  const ageText = useAgeText(item.createdAt);
  const { groupName } = item.author;
  // A post keeps the comments of other groups after its group has left their community.
  const isFromOtherGroup = useCurrentGroup().name !== groupName;
  const details = [
    (showsGroupName || isFromOtherGroup) && groupName,
    ageText,
    item.edited && 'Edited',
  ];
  return (
    <View style={styles.byline}>
      <Text bold variant={isCompact ? 'label' : 'body'} numberOfLines={2}>
        {item.author.displayName}
      </Text>
      <Text variant={isCompact ? 'caption' : 'label'} tone="muted">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flex: 1 },
});
