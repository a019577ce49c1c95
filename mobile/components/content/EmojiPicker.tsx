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
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: sizes.touchTarget / 2,
  },
  option: {
    flexShrink: 1,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  selected: { borderWidth: 1 },
});
