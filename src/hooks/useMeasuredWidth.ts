import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The content width of a card on a 393-point screen. It applies until the first layout event. */
const INITIAL_WIDTH = 327;

interface MeasuredWidth {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useMeasuredWidth(): MeasuredWidth {
  const [width, setWidth] = useState(INITIAL_WIDTH);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view in a hidden tab reports a width of 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return { width, onLayout };
}
