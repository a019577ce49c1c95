import { useEffect, useRef } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Replaces React Native's mock of `Modal`, which never calls `onDismiss` as iOS does. */
export function FakeModal({ visible = true, onDismiss, onRequestClose, children }: ModalProps) {
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    const isDismissed = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (isDismissed && Platform.OS === 'ios') onDismiss?.();
  }, [visible, onDismiss]);

  return visible ? (
    <View testID="modal" {...{ onRequestClose }}>
      {children}
    </View>
  ) : null;
}
