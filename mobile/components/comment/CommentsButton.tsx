import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/theme';
import { formatCount } from '@/utils/formatCount';

type CommentsButtonProps = { commentCount: number; onPress: () => void };

/** Leads to the comments on a post or photo. */
export function CommentsButton({ commentCount, onPress }: CommentsButtonProps) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon name="chatbubble-outline" size={16} tone="muted" />
      <Text variant="label" tone="muted">
        {commentCount > 0 ? formatCount(commentCount, 'comment') : 'Comment'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: sizes.touchTarget },
});
