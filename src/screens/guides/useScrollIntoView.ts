import {useRef, type ComponentRef} from 'react';
import type {ScrollView, ScrollViewProps, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsReducedMotionEnabled} from 'hooks';
import {layout} from 'theme';

export type ViewInstance = ComponentRef<typeof View>;

/** `scrollRef` and `scrollProps` belong on a scroll view, and `contentRef` on the one view that holds its content. */
export function useScrollIntoView() {
  const insets = useSafeAreaInsets();
  const isReducedMotionEnabled = useIsReducedMotionEnabled();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<ViewInstance>(null);
  const viewportRef = useRef({offset: 0, height: 0});

  /** Scrolls by the least distance that shows `target`. A target that is taller than the viewport shows its end. */
  function scrollIntoView(target: ViewInstance) {
    if (!contentRef.current) {
      return;
    }
    target.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const viewport = viewportRef.current;
      // The content starts one gap below the scroll origin, so the offset `y` leaves a gap above the target.
      const minOffset =
        y + height + 2 * layout.gap + insets.bottom - viewport.height;
      scrollRef.current?.scrollTo({
        y: Math.max(minOffset, Math.min(viewport.offset, y)),
        animated: !isReducedMotionEnabled,
      });
    });
  }

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({nativeEvent}) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({nativeEvent}) => {
      viewportRef.current.height = nativeEvent.layout.height;
    },
  };
  return {scrollRef, scrollProps, contentRef, scrollIntoView};
}
