import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentGroup, useGroups } from '@/hooks/useGroups';
import { selectGroup } from '@/stores/session';
import { radius, sizes, spacing, useTheme } from '@/theme';

/** Shows the current group, and opens a sheet that selects another. */
export function GroupSwitcher() {
  const { colors } = useTheme();
  const currentGroup = useCurrentGroup();
  const { data: groups = [] } = useGroups();
  const [isOpen, setIsOpen] = useState(false);

  function openGroupPicker() {
    setIsOpen(false);
    router.push('/groups');
  }

  return (
    <>
      <Touchable
        aria-label={`${currentGroup.name}, switch family`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View
          style={[styles.box, { backgroundColor: colors.background, borderColor: colors.border }]}
        >
          <Text
            bold
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {currentGroup.name}
          </Text>
          <Icon name="chevron-down" size={16} tone="muted" />
        </View>
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        title="Your families"
        options={groups.map(({ id, name }) => ({
          value: id,
          label: name,
          leading: <Avatar name={name} />,
        }))}
        value={currentGroup.id}
        onSelect={selectGroup}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            variant="secondary"
            icon="add"
            label="Create or join a family"
            onPress={openGroupPicker}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  name: { flexShrink: 1 },
});
