import {
  type ReactElement,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

/** Scroll offsets lose precision in a strip of thousands of pages, so it spans only these. */
const WINDOW_RADIUS = 50;

type Props<Item> = {
  items: Item[];
  getKey: (item: Item) => string;
  index: number;
  onIndexChange: (index: number) => void;
  isSwipeEnabled?: boolean;
  renderPage: (item: Item, isActive: boolean) => ReactElement;
};

type Size = {width: number; height: number};

/** Pages that fill the parent and change by a swipe or through `index`. */
export function Pager<Item>(props: Props<Item>) {
  const {index} = props;
  // The window's size is the estimate until the first layout.
  const {width, height} = useWindowDimensions();
  const [size, setSize] = useState<Size>({width, height});
  const [centerIndex, setCenterIndex] = useState(index);
  if (Math.abs(index - centerIndex) >= WINDOW_RADIUS) {
    setCenterIndex(index);
  }

  const startIndex = Math.max(0, centerIndex - WINDOW_RADIUS);
  return (
    <View
      style={styles.fill}
      onLayout={({nativeEvent: {layout}}) => {
        // A screen that is covered by another one may measure as empty.
        if (layout.width > 0) {
          setSize({width: layout.width, height: layout.height});
        }
      }}
    >
      <PageStrip
        // Offsets depend on both, so a change of either starts a new strip.
        key={`${centerIndex} ${size.width}`}
        {...props}
        items={props.items.slice(startIndex, centerIndex + WINDOW_RADIUS + 1)}
        index={index - startIndex}
        onIndexChange={stripIndex =>
          props.onIndexChange(startIndex + stripIndex)
        }
        size={size}
      />
    </View>
  );
}

/** Mounts the active page and its two neighbours. The others are empty views. */
function PageStrip<Item>({
  items,
  getKey,
  index,
  onIndexChange,
  isSwipeEnabled = true,
  renderPage,
  size,
}: Props<Item> & {size: Size}) {
  const scrollRef = useRef<ScrollView>(null);
  const [initialOffset] = useState({x: index * size.width, y: 0});
  const visibleIndex = useRef<number | null>(null);
  // The neighbours render after the active page, which then appears sooner.
  const deferredIndex = useDeferredValue<number | null>(index, null);

  useLayoutEffect(() => {
    if (index !== visibleIndex.current) {
      visibleIndex.current = index;
      scrollRef.current?.scrollTo({x: index * size.width, animated: false});
    }
  }, [index, size.width]);

  function trackOffset(offsetX: number) {
    const nearestIndex = Math.round(offsetX / size.width);
    if (nearestIndex !== visibleIndex.current && nearestIndex in items) {
      visibleIndex.current = nearestIndex;
      onIndexChange(nearestIndex);
    }
  }

  const isMounted = (pageIndex: number) =>
    pageIndex === index ||
    (deferredIndex !== null && Math.abs(pageIndex - deferredIndex) <= 1);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      scrollEnabled={isSwipeEnabled}
      showsHorizontalScrollIndicator={false}
      contentOffset={initialOffset}
      onScroll={event => trackOffset(event.nativeEvent.contentOffset.x)}
      scrollEventThrottle={16}
    >
      {items.map((item, pageIndex) => (
        <View key={getKey(item)} aria-hidden={pageIndex !== index} style={size}>
          {isMounted(pageIndex) && renderPage(item, pageIndex === index)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
