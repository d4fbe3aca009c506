import { RefreshControl } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import type { TestApp } from './renderApp';

/** FlashList recycles rows, so their order in the tree is not their order on screen. */
function getRowIndex(element: ReactTestInstance | null): number {
  return element ? (element.props.index ?? getRowIndex(element.parent)) : 0;
}

export function sortByListOrder(
  elements: ReactTestInstance[],
): ReactTestInstance[] {
  return [...elements].sort((a, b) => getRowIndex(a) - getRowIndex(b));
}

/** Returns the names of the rows that have a Call button, from top to bottom. */
export function getCallTargets(app: TestApp): string[] {
  return sortByListOrder(app.queryAllByLabelText(/^Call /)).map(button =>
    button.props.accessibilityLabel.replace('Call ', ''),
  );
}

/** Pulls the topmost list and waits until the refresh has ended. */
export async function pullToRefresh(app: TestApp): Promise<void> {
  const { onRefresh } = app.UNSAFE_getAllByType(RefreshControl).at(-1)!.props;
  await onRefresh();
}
