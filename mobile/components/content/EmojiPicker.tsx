import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Emoji } from '@/services/api/generated';
import { radius, sizes, spacing, useTheme } from '@/theme';

import { EMOJI_NAMES } from './emojis';

const EMOJIS = Object.keys(EMOJI_NAMES) as Emoji[];

type EmojiPickerProps = { selectedEmojis: Emoji[]; onPress: (emoji: Emoji) => void };

/** Floats above its parent, because the space below may be off the screen. */
export function EmojiPicker({ selectedEmojis, onPress }: EmojiPickerProps) {
  const { colors } = useTheme();
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: `0 2px 8px ${colors.backdrop}`,
  };
  const selectedStyle = { backgroundColor: colors.primaryTint, borderColor: colors.primary };
  return (
    <View style={styles.frame}>
      <View style={[styles.picker, surfaceStyle]}>
        {EMOJIS.map((emoji) => (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-label={EMOJI_NAMES[emoji]}
            aria-checked={selectedEmojis.includes(emoji)}
            onPress={() => onPress(emoji)}
            style={[
              styles.option,
              selectedEmojis.includes(emoji) && [styles.selected, selectedStyle],
            ]}
          >
            <Text variant="title" allowFontScaling={false}>
              {emoji}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a narrow card the row extends to the left, so that its targets keep their size.
  frame: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: '100%',
    width: '100%',
    minWidth: EMOJIS.length * sizes.touchTarget,
    pointerEvents: 'box-none',
  },
  picker: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    borderRadius: radius.round,
    borderWidth: 1,
  },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  selected: { borderWidth: 1 },
});
