import type { Emoji } from '@/services/api/generated';

/** The accessible name of each reaction, in the picker's order. */
export const EMOJI_NAMES: Record<Emoji, string> = {
  '👍': 'Thumbs up',
  '❤️': 'Heart',
  '😂': 'Laughing',
  '😮': 'Surprised',
  '😢': 'Sad',
  '🎉': 'Celebrating',
};
