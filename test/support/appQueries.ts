import { fireEvent, waitFor, within } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** Returns Testing Library's queries for one app, and the two actions that every test needs. */
export function createAppQueries(root: ReactTestInstance) {
  const queries = within(root);
  return {
    ...queries,
    /** Waits for an enabled control and presses it. Of several, it takes the topmost: a sheet's. */
    async press(name: string | RegExp, role = 'button') {
      const controls = await queries.findAllByRole(role, {
        name,
        disabled: false,
      });
      fireEvent.press(controls.at(-1)!);
    },
    /** Waits for the text input with this label and replaces its text. */
    async fill(label: string, text: string) {
      const input = await waitFor(() => {
        const match = queries
          .queryAllByLabelText(label)
          .findLast(element => element.props.onChangeText);
        if (!match) {
          throw new Error(`no text input has the label "${label}"`);
        }
        return match;
      });
      fireEvent.changeText(input, text);
    },
  };
}
