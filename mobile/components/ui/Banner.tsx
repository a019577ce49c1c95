import { StyleSheet, View } from 'react-native';

import { getToneColors, radius, sizes, spacing, useTheme } from '@/theme';

import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useErrorAnnouncement } from './useErrorAnnouncement';

const DEFAULT_ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

type BannerProps = {
  tone: keyof typeof DEFAULT_ICONS;
  title: string;
  message?: string;
  icon?: IconName;
  action?: ButtonAction;
};

/** An inline status message with an optional action. */
export function Banner({ tone, title, message, icon = DEFAULT_ICONS[tone], action }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = getToneColors(colors, tone === 'info' ? 'primary' : tone);
  useErrorAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: background, borderColor: foreground }]}>
      <Icon name={icon} size={22} color={foreground} />
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.text}
      >
        <Text bold variant="label">
          {title}
        </Text>
        {message ? <Text variant="label">{message}</Text> : null}
      </View>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text bold variant="label" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
