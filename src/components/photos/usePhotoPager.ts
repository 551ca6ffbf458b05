import { useRef, useState } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { useMeasuredLength } from '../charts/useMeasuredLength';

/** The state of a horizontal scroll view with one page for each photo. */
export function usePhotoPager(photoCount: number, initialIndex = 0) {
  const pagerRef = useRef<ScrollView>(null);
  const [pageWidth, measurePager] = useMeasuredLength(
    'width',
    useWindowDimensions().width,
  );
  const [activeIndex, setActiveIndex] = useState(initialIndex);

  function trackPage({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
    setActiveIndex(Math.min(Math.max(index, 0), photoCount - 1));
  }

  function scrollToPage(index: number, animated = true) {
    pagerRef.current?.scrollTo({ x: index * pageWidth, animated });
  }

  return {
    activeIndex,
    pageWidth,
    scrollToPage,
    /** Only the visible photo and its neighbors load at full size. */
    isNearViewport: (index: number) => Math.abs(index - activeIndex) <= 1,
    pagerProps: {
      ref: pagerRef,
      horizontal: true,
      pagingEnabled: true,
      showsHorizontalScrollIndicator: false,
      scrollEventThrottle: 16,
      onScroll: trackPage,
      onLayout: measurePager,
      onContentSizeChange: () => scrollToPage(activeIndex, false),
    },
  };
}
