import {type ReactElement, useEffect, useRef, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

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
  const [size, setSize] = useState<Size | null>(null);
  const activeItem = props.items[props.index];
  return (
    <View
      style={styles.fill}
      onLayout={({nativeEvent: {layout}}) => {
        if (layout.width > 0) {
          setSize({width: layout.width, height: layout.height});
        }
      }}
    >
      {size ? (
        // Offsets depend on the width, so a rotation starts a new list.
        <PageList key={size.width} {...props} size={size} />
      ) : (
        activeItem !== undefined && props.renderPage(activeItem, true)
      )}
    </View>
  );
}

function PageList<Item>({
  items,
  getKey,
  index,
  onIndexChange,
  isSwipeEnabled = true,
  renderPage,
  size,
}: Props<Item> & {size: Size}) {
  const listRef = useRef<FlatList<Item>>(null);
  const [initialIndex] = useState(index);
  const visibleIndex = useRef(index);

  useEffect(() => {
    if (index !== visibleIndex.current) {
      visibleIndex.current = index;
      listRef.current?.scrollToIndex({index, animated: false});
    }
  }, [index]);

  function trackOffset(offsetX: number) {
    const nearestIndex = Math.round(offsetX / size.width);
    if (nearestIndex !== visibleIndex.current && nearestIndex in items) {
      visibleIndex.current = nearestIndex;
      onIndexChange(nearestIndex);
    }
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      scrollEnabled={isSwipeEnabled}
      showsHorizontalScrollIndicator={false}
      data={items}
      keyExtractor={getKey}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={3}
      getItemLayout={(_, pageIndex) => ({
        index: pageIndex,
        length: size.width,
        offset: pageIndex * size.width,
      })}
      onScroll={event => trackOffset(event.nativeEvent.contentOffset.x)}
      scrollEventThrottle={16}
      renderItem={page => (
        <View aria-hidden={page.index !== index} style={size}>
          {renderPage(page.item, page.index === index)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
