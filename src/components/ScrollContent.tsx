import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../config/theme';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps extends Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle'
> {
  children: ReactNode;
  onRefresh?(): unknown;
  /** Removes the gutters and gaps, for content that starts with artwork. */
  isFullBleed?: boolean;
  ref?: Ref<ScrollView>;
}

export function ScrollContent({
  children,
  onRefresh,
  isFullBleed,
  ...scrollProps
}: ScrollContentProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[!isFullBleed && styles.gutters, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xxl },
  gutters: { gap: spacing.lg, padding: spacing.lg },
});
