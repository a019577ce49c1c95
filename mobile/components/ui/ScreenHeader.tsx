import type { Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';
import { navigateBack } from '@/utils/navigation';

import { HeaderBar } from './HeaderBar';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TEXT_ACTION_WIDTH = 72;

/** With `icon`, `label` is only the accessible name. */
export type HeaderAction = { label: string; icon?: IconName; onPress: () => void };

type ScreenHeaderProps = {
  title: string;
  variant?: 'back' | 'close';
  /** Where the left button leads when the screen was opened by a deep link. */
  fallbackHref?: Href;
  action?: HeaderAction;
};

/** The top bar of a screen outside the tabs. */
export function ScreenHeader({ title, variant = 'back', fallbackHref, action }: ScreenHeaderProps) {
  return (
    <HeaderBar
      sideWidth={action && !action.icon ? TEXT_ACTION_WIDTH : undefined}
      left={
        <IconButton
          icon={variant === 'back' ? 'chevron-back' : 'close'}
          label={variant === 'back' ? 'Back' : 'Close'}
          onPress={() => navigateBack(fallbackHref)}
        />
      }
      center={
        <Text
          bold
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      }
      right={action && <HeaderButton {...action} />}
    />
  );
}

function HeaderButton({ label, icon, onPress }: HeaderAction) {
  if (icon) return <IconButton icon={icon} label={label} onPress={onPress} />;
  return (
    <Touchable onPress={() => onPress()} style={styles.textButton}>
      <Text bold tone="primary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 17 },
  textButton: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: 10 },
});
