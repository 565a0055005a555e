import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef, type JSX } from 'react';
import { useContentPadding } from '../../hooks/useContentPadding';
import ListCell from './ListCell';

// Otherwise, removing a filter keeps the scroll anchored to the filtered row.
const SCROLL_ANCHORING = { disabled: true };

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** The space after the last item, in addition to the bottom inset. */
  bottomSpace?: number;
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: unknown;
}

/** The virtualized list of a screen. Item components are recycled. */
export default function ScreenList<Item>({
  bottomSpace,
  scrollResetKey,
  ...listProps
}: ScreenListProps<Item>): JSX.Element {
  const contentPadding = useContentPadding(bottomSpace);
  const list = useRef<FlashListRef<Item>>(null);
  const previousKey = useRef(scrollResetKey);

  useEffect(() => {
    if (scrollResetKey !== previousKey.current) {
      previousKey.current = scrollResetKey;
      list.current?.scrollToTop();
    }
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={list}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={contentPadding}
      CellRendererComponent={ListCell}
      {...listProps}
    />
  );
}
