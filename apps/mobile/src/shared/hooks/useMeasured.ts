import type { Size } from '@termite/domain';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, null until it has been laid out, and the `onLayout` to give that view. */
export function useMeasured(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  // A screen that is covered by another measures as nothing.
  return [
    size,
    ({ nativeEvent: { layout } }) =>
      layout.width > 0 && setSize({ width: layout.width, height: layout.height }),
  ];
}
