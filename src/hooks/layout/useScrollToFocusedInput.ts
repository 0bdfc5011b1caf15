import { useRef } from 'react';
import {
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

/** Leaves room for the field's hint or error. */
const BOTTOM_MARGIN = 40;

/** Returns the props that make a scroll view keep its focused input above the keyboard. */
export function useScrollToFocusedInput() {
  const isKeyboardOpen = useIsKeyboardOpen();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null!);
  const viewport = useRef({ top: 0, height: 0 }).current;
  const lastTouchRef = useRef<{ target: unknown; y: number }>(null);

  function scrollToInput(): void {
    const input = isKeyboardOpen && TextInput.State.currentlyFocusedInput();
    if (!input || viewport.height === 0) {
      return;
    }
    // The callback does not run for an input outside the content.
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const touch = lastTouchRef.current;
      const caretY = touch?.target === input ? touch.y : 0;
      const fitsViewport = height + BOTTOM_MARGIN <= viewport.height;
      const bottom = top + (fitsViewport ? height : caretY) + BOTTOM_MARGIN;
      if (bottom > viewport.top + viewport.height) {
        scrollViewRef.current?.scrollTo({ y: bottom - viewport.height });
      }
    });
  }

  const props: ScrollViewProps = {
    innerViewRef: contentRef,
    scrollEventThrottle: 16,
    onFocus: scrollToInput,
    onLayout({ nativeEvent }) {
      viewport.height = nativeEvent.layout.height;
      scrollToInput();
    },
    onScroll({ nativeEvent }) {
      viewport.top = nativeEvent.contentOffset.y;
    },
    onTouchStart({ target, nativeEvent }) {
      lastTouchRef.current = { target, y: nativeEvent.locationY };
    },
  };
  return { ...props, ref: scrollViewRef };
}
