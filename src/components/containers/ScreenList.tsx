import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { JSX, Ref } from 'react';
import { useContentPadding } from '../../hooks/useContentPadding';

// Otherwise, removing a filter keeps the scroll anchored to the filtered row.
const SCROLL_ANCHORING = { disabled: true };

interface ScreenListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** The space after the last item, in addition to the bottom inset. */
  bottomSpace?: number;
}

/** The virtualized list of a screen. Item components are recycled. */
export default function ScreenList<Item>({
  bottomSpace,
  ...listProps
}: ScreenListProps<Item>): JSX.Element {
  const contentPadding = useContentPadding(bottomSpace);
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={contentPadding}
      {...listProps}
    />
  );
}
