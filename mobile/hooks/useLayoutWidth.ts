import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that gets `onLayout`, or `initialWidth` until it is measured. */
export function useLayoutWidth(initialWidth = 0) {
  const [width, setWidth] = useState(initialWidth);
  return {
    width,
    onLayout: (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width),
  };
}
