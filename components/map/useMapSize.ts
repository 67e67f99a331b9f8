import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/core/geo/camera';

interface MapSize {
  /** Null until the first layout. */
  size: Size | null;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps the last size of a view that collapses, because no camera fits an empty view. */
export function useMapSize(): MapSize {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return { size, handleLayout };
}
