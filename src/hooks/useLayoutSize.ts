// Measures a view.
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Pass `handleLayout` to the view's `onLayout`. The size is zero until the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize({ width: layout.width, height: layout.height });
  }

  return { ...size, handleLayout };
}
