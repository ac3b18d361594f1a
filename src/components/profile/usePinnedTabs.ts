import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface PinnedTabs {
  /** Lets the header scroll out of view, however short the selected section is. */
  minContentHeight: number;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  onListLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls the tabs below a list's header to the top whenever `selectedTab` is set or changes. */
export function usePinnedTabs<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  selectedTab: string | undefined,
): PinnedTabs {
  const isMotionReduced = useReducedMotion();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const isMeasured = headerHeight > 0 && listHeight > 0;

  const scrollToTabs = useEffectEvent(() => {
    const list = listRef.current;
    list?.scrollToOffset({
      offset: headerHeight,
      animated: !isMotionReduced && list.getAbsoluteLastScrollOffset() < headerHeight,
    });
  });
  useEffect(() => {
    if (selectedTab && isMeasured) scrollToTabs();
  }, [isMeasured, selectedTab]);

  return {
    minContentHeight: headerHeight + listHeight,
    onHeaderLayout: (event) => setHeaderHeight(event.nativeEvent.layout.height),
    onListLayout: (event) => setListHeight(event.nativeEvent.layout.height),
  };
}
