import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ViewerLayout } from './ViewerLayout';

type PhotoViewerProps = {
  storageKeys: string[];
  /** The photo to open, or null while the viewer is closed. */
  initialIndex: number | null;
  onClose: () => void;
};

/** Shows the photos of a post or a guide full-screen, above the current screen. */
export function PhotoViewer({ initialIndex, ...props }: PhotoViewerProps) {
  if (initialIndex === null || props.storageKeys.length === 0) return null;
  return <OpenPhotoViewer initialIndex={initialIndex} {...props} />;
}

function OpenPhotoViewer({
  storageKeys,
  initialIndex,
  onClose,
}: PhotoViewerProps & { initialIndex: number }) {
  const [index, setIndex] = useState(initialIndex);
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photo viewer"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android, a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <ViewerLayout
          storageKeys={storageKeys}
          index={Math.min(index, storageKeys.length - 1)}
          onIndexChange={setIndex}
          onClose={onClose}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}
