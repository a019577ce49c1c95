import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type SheetAction = {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
};

type ActionSheetProps = {
  isOpen: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
};

/** An overflow menu. The action runs after dismissal, so it can open a dialog or a picker. */
export function ActionSheet({ isOpen, title, actions, onClose }: ActionSheetProps) {
  const selectedActionRef = useRef<SheetAction>(null);

  function selectAction(action: SheetAction) {
    selectedActionRef.current = action;
    onClose();
  }

  function runSelectedAction() {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = null;
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} onClosed={runSelectedAction}>
      <View>
        {actions.map((action) => (
          <Touchable key={action.label} onPress={() => selectAction(action)} style={styles.action}>
            <Icon name={action.icon} size={22} tone={action.isDestructive ? 'danger' : 'muted'} />
            <Text tone={action.isDestructive ? 'danger' : 'default'} style={styles.label}>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
  label: { flex: 1 },
});
