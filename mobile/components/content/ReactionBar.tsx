import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { showErrorToast } from '@/components/ui/showErrorToast';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useReactions } from '@/hooks/useReactions';
import type { Emoji, ReactionCount } from '@/services/api/generated';
import { radius, sizes, useTheme } from '@/theme';
import type { ContentTarget } from '@/utils/contentTarget';

import { EmojiPicker } from './EmojiPicker';
import { EMOJI_NAMES } from './emojis';

type ReactionBarProps = {
  target: ContentTarget;
  reactions: ReactionCount[];
  /** Shown at the end of the row, such as a link to the comments. */
  children?: ReactNode;
};

/** The reaction counts of a post, photo or comment. Pressing one adds or removes the user's own. */
export function ReactionBar({ target, reactions: savedReactions, children }: ReactionBarProps) {
  const { colors } = useTheme();
  const { reactions, ownEmojis, toggleReaction } = useReactions(target, savedReactions);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleToggle(emoji: Emoji) {
    setIsPickerOpen(false);
    toggleReaction(emoji).catch(showErrorToast);
  }

  function getPillStyle(isSelected: boolean) {
    return [
      styles.pill,
      isSelected
        ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
        : { backgroundColor: colors.surface, borderColor: colors.border },
    ];
  }

  return (
    <View>
      <View style={styles.row}>
        {reactions.map(({ emoji, count, hasReacted }) => (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-label={`${EMOJI_NAMES[emoji]}, ${count}`}
            aria-checked={hasReacted}
            onPress={() => handleToggle(emoji)}
            style={styles.target}
          >
            <View style={getPillStyle(hasReacted)}>
              <Text bold variant="label">
                {emoji} {count}
              </Text>
            </View>
          </Touchable>
        ))}
        <Touchable
          aria-label={`React to this ${target.targetType}`}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.target}
        >
          <View style={getPillStyle(isPickerOpen)}>
            <Icon name="happy-outline" size={18} tone="muted" />
            <Icon name="add" size={12} tone="muted" />
          </View>
        </Touchable>
        <View style={styles.trailing}>{children}</View>
      </View>
      {isPickerOpen && <EmojiPicker selectedEmojis={ownEmojis} onPress={handleToggle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  trailing: { marginLeft: 'auto' },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 32,
    paddingHorizontal: 10,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
});
