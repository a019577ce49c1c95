import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Emoji } from '@/services/api/generated';
import { radius, sizes, useTheme } from '@/theme';

import { EMOJI_NAMES } from './emojis';

const EMOJIS = Object.keys(EMOJI_NAMES) as Emoji[];

type EmojiPickerProps = { selectedEmojis: Emoji[]; onPress: (emoji: Emoji) => void };

export function EmojiPicker({ selectedEmojis, onPress }: EmojiPickerProps) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.primaryTint, borderColor: colors.primary };
  return (
    <View style={styles.frame}>
      <View style={[styles.picker, { backgroundColor: colors.background }]}>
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
  // In a narrow card the row extends into the left padding, so that its targets keep their size.
  frame: { alignSelf: 'flex-end', width: '100%', minWidth: EMOJIS.length * sizes.touchTarget },
  picker: { flexDirection: 'row', alignSelf: 'flex-start', borderRadius: sizes.touchTarget / 2 },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  selected: { borderWidth: 1 },
});
