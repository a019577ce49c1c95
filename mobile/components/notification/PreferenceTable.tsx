import type { ComponentProps } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useSetNotificationPreference } from '@/hooks/useNotificationSettings';
import { usePushPermission } from '@/hooks/usePush';
import type {
  NotificationEvent,
  NotificationPreference,
  NotificationSettings,
} from '@/services/api/generated';
import { spacing } from '@/theme';

/** Fits the widest system switch, which is iOS's. */
const COLUMN_WIDTH = 64;

const CHANNELS = [
  { channel: 'email', label: 'Email' },
  { channel: 'push', label: 'Push' },
] as const;

const EVENT_TEXTS: Record<NotificationEvent, { title: string; subtitle: string }> = {
  newBooking: { title: 'New stays', subtitle: 'Also freed dates and changes to yours' },
  turnOpen: { title: 'Your turn', subtitle: 'When you can book a busy season' },
  dayBefore: { title: 'Reminders', subtitle: 'The day before you check in' },
  boardPost: { title: 'Board posts', subtitle: 'News, questions and plans' },
  comment: { title: 'Comments', subtitle: 'On your posts and photos, and replies' },
};

/** One row per event, with a switch per channel. */
export function PreferenceTable({ settings }: { settings: NotificationSettings }) {
  const permission = usePushPermission();
  // In a browser, the push switches govern the user's phone.
  const canPush = settings.pushAvailable && (permission === 'granted' || permission === 'browser');

  return (
    <ListCard>
      <View aria-hidden style={[styles.cells, styles.header]}>
        <Text variant="overline" tone="muted" style={styles.caption}>
          Tell me about
        </Text>
        {CHANNELS.map(({ channel, label }) => (
          <View key={channel} style={styles.cell}>
            <Text variant="overline" tone="muted" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {settings.preferences.map((preference) => (
        <PreferenceRow key={preference.event} preference={preference} canPush={canPush} />
      ))}
    </ListCard>
  );
}

type PreferenceRowProps = { preference: NotificationPreference; canPush: boolean };

function PreferenceRow({ preference: { event, ...savedChannels }, canPush }: PreferenceRowProps) {
  const { mutate, isPending, variables } = useSetNotificationPreference();
  const channels = isPending ? variables.body : savedChannels;
  const { title, subtitle } = EVENT_TEXTS[event];

  const switches = CHANNELS.map(({ channel, label }) => {
    const isUsable = channel === 'email' || canPush;
    return (
      <SwitchCell
        key={channel}
        label={`${title}: ${label}`}
        value={isUsable && channels[channel]}
        disabled={!isUsable}
        onChange={(value) => mutate({ path: { event }, body: { ...channels, [channel]: value } })}
      />
    );
  });
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      control={<View style={styles.cells}>{switches}</View>}
    />
  );
}

function SwitchCell(props: ComponentProps<typeof Switch>) {
  return (
    <View style={[styles.cell, styles.switchCell, props.disabled && styles.disabled]}>
      {/* Extends the touch target of the switch to the whole cell. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={props.disabled}
        onPress={() => props.onChange(!props.value)}
        style={StyleSheet.absoluteFill}
      />
      <Switch {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingVertical: spacing.md },
  caption: { flex: 1 },
  // A cell is wider than its switch, so the last one extends into the card's padding.
  cells: { flexDirection: 'row', marginRight: -spacing.md },
  cell: { width: COLUMN_WIDTH, flexDirection: 'row', justifyContent: 'center' },
  switchCell: { paddingVertical: spacing.md },
  // A switch with custom colors looks the same disabled as off, except on iOS.
  disabled: { opacity: 0.5 },
});
