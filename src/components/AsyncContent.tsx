import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

/** The shape that queries, subscriptions and cached datasets share. */
export interface AsyncState<Data> {
  /** Undefined until the first result. */
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

interface AsyncContentProps<Data> {
  state: AsyncState<Data>;
  errorTitle?: string;
  children(data: Data): ReactNode;
}

/** Shows a skeleton, then an error with a retry button or the content. Data outlives a later error. */
export function AsyncContent<Data>({
  state,
  errorTitle,
  children,
}: AsyncContentProps<Data>) {
  if (state.data !== undefined) {
    return children(state.data);
  }
  if (state.error) {
    return (
      <ErrorState
        error={state.error}
        title={errorTitle}
        onRetry={state.refetch}
      />
    );
  }
  return <SkeletonList />;
}
