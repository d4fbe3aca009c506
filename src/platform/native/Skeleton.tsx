import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { colors } from '../../config/theme';
import type { SkeletonProps } from '../types';

const SHIMMER_DURATION_MS = 1200;

/** Must not be nested in `Text`, where its masked view crashes iOS. */
export function Skeleton({ children }: SkeletonProps) {
  return (
    <SkeletonPlaceholder
      backgroundColor={colors.border}
      highlightColor={colors.muted}
      speed={SHIMMER_DURATION_MS}
    >
      {children}
    </SkeletonPlaceholder>
  );
}
