import {useEffect, useRef} from 'react';
import {
  Keyboard,
  type HostInstance,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';

/** Leaves room for the field's error or hint. */
const MARGIN_BELOW_INPUT = 32;

/**
 * Returns props for a `ScrollView` that keep its focused input in view when the
 * keyboard shrinks it. Android does this by itself, but iOS does not.
 */
export function useFocusedInputScroll() {
  const ref = useRef<ScrollView>(null);
  const focusedInput = useRef<HostInstance>(null);
  const viewport = useRef({offset: 0, height: 0});

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = ref.current?.getNativeScrollRef();
      if (!scrollView) {
        return;
      }
      // The position is relative to the content, whatever the scroll offset.
      focusedInput.current?.measureLayout(scrollView, (_x, y, _w, height) => {
        const minOffset =
          y + height + MARGIN_BELOW_INPUT - viewport.current.height;
        if (minOffset > viewport.current.offset) {
          ref.current?.scrollTo({y: Math.min(minOffset, y)});
        }
      });
    });
    return () => subscription.remove();
  }, []);

  const props: ScrollViewProps = {
    onFocus(event) {
      focusedInput.current = event.target;
    },
    onBlur(event) {
      if (focusedInput.current === event.target) {
        focusedInput.current = null;
      }
    },
    onLayout(event) {
      viewport.current.height = event.nativeEvent.layout.height;
    },
    onScroll(event) {
      viewport.current.offset = event.nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 100,
  };
  return {...props, ref};
}
