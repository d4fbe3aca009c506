import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { useFormatter } from '../i18n/useFormatter';
import { Column } from './Layout';
import { useRefreshControl } from './useRefreshControl';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Rows are recycled, so a row must not keep state about its item. */
  renderItem(item: Item): ReactElement;
  /** Separates the recycling pools of a list that mixes headings and rows. */
  getItemType?(item: Item): string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onRefresh?(): unknown;
  onEndReached?(): void;
  isLoadingMore?: boolean;
  /** A new value scrolls to the top. Unlike a new `key`, it keeps the rows mounted. */
  scrollResetKey?: string;
}

/** FlashList otherwise keeps the top row in view when rows are re-sorted or inserted above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

export function CardList<Item>({
  items,
  getKey,
  renderItem,
  getItemType,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  isLoadingMore,
  scrollResetKey,
}: CardListProps<Item>) {
  const { t } = useFormatter();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    if (scrollResetKey !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item }) => (
        <View style={styles.item}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.item}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        <Column gap="md" style={styles.item}>
          {isLoadingMore && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.link}
            />
          )}
          {footer}
        </Column>
      }
      ListEmptyComponent={empty}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
