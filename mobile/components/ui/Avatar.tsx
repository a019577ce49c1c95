import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '@/theme';
import { getInitials } from '@/utils/initials';

import { ServerImage } from './ServerImage';
import { Text } from './Text';

type AvatarProps = {
  name: string;
  /** The person's `avatarUrl`. */
  url?: string;
  size?: number;
};

/** A person's photo or initials, hidden from screen readers because the name is beside it. */
export function Avatar({ name, url, size = 36 }: AvatarProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.primaryTint }]}
    >
      <Text
        bold
        tone="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </Text>
      {url ? <ServerImage path={url} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});
