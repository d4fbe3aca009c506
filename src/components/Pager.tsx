import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Column } from './Layout';

interface PagerProps {
  pageKeys: string[];
  renderPage(pageKey: string, index: number): ReactNode;
  onPageChange(index: number): void;
  initialIndex?: number;
  isScrollEnabled?: boolean;
}

/** Horizontal pages that fill the parent. Only the visible page and its neighbours are mounted. */
export function Pager({
  pageKeys,
  renderPage,
  onPageChange,
  initialIndex = 0,
  isScrollEnabled = true,
}: PagerProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return (
    <Column fill onLayout={event => setSize(event.nativeEvent.layout)}>
      <FlatList
        // The list applies `initialScrollIndex` once, so it remounts when the width is measured.
        key={width}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEnabled={isScrollEnabled}
        tabIndex={0}
        data={pageKeys}
        keyExtractor={pageKey => pageKey}
        renderItem={({ item, index }) => (
          <View style={{ width, height }}>{renderPage(item, index)}</View>
        )}
        getItemLayout={(_pageKeys, index) => ({
          index,
          length: width,
          offset: index * width,
        })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        onScroll={event =>
          width > 0 &&
          onPageChange(Math.round(event.nativeEvent.contentOffset.x / width))
        }
      />
    </Column>
  );
}
