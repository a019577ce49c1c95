import { StyleSheet, View } from 'react-native';

import { getIconColor, getTintColor, radius, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

type IconTileProps = {
  icon: IconName;
  /** A theme or property color. Defaults to the primary color. */
  color?: string;
  size?: number;
};

/** An icon on a rounded square in a tint of its color. */
export function IconTile({ icon, color, size = 40 }: IconTileProps) {
  const { colors, scheme } = useTheme();
  const iconColor = getIconColor(color ?? colors.primary, scheme);
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: getTintColor(iconColor) }]}
    >
      <Icon name={icon} size={size / 2} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});
