import { useLayoutEffect, useRef, type JSX } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
}

/**
 * Drops a layout event that arrives after the cell was recycled or unmounted.
 * FlashList 2.3 throws on it when the list has become shorter than `index`.
 */
export default function ListCell({
  index,
  onLayout,
  ...viewProps
}: ListCellProps): JSX.Element {
  const mountedIndex = useRef<number | null>(null);
  useLayoutEffect(() => {
    mountedIndex.current = index;
    return () => {
      mountedIndex.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent): void {
    if (mountedIndex.current === index) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
