import type { ComponentType } from 'react';
import type { ReferenceCollection } from '../../domain/reference/collections';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { RecordLoader, type EditTarget } from './RecordLoader';

/** Without `recordId`, an editor creates a record. */
export type EditorParams = { recordId?: string } | undefined;

/** Returns the screen that adds or edits a record of `collection` with `Form`. */
export function createEditorScreen<Name extends ReferenceCollection>(
  collection: Name,
  Form: ComponentType<{ target: EditTarget<Name> }>,
  getTitles: (t: Formatter['t']) => { add: string; edit: string },
) {
  return function EditorScreen({
    route,
  }: {
    route: { params?: EditorParams };
  }) {
    const titles = getTitles(useFormatter().t);
    const recordId = route.params?.recordId;
    return (
      <RecordLoader
        collection={collection}
        recordId={recordId}
        title={recordId ? titles.edit : titles.add}
      >
        {target => <Form target={target} />}
      </RecordLoader>
    );
  };
}
