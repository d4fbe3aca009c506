import { Children, cloneElement, isValidElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { colors } from '../../src/config/theme';
import type { SkeletonProps } from '../../src/platform/types';

function fillLeafViews(node: ReactNode): ReactNode {
  if (!isValidElement<ViewProps>(node)) {
    return node;
  }
  return node.props.children
    ? cloneElement(node, {}, Children.map(node.props.children, fillLeafViews))
    : cloneElement(node, {
        style: [node.props.style, { backgroundColor: colors.border }],
      });
}

export function FakeSkeleton({ children }: SkeletonProps) {
  return fillLeafViews(children);
}
