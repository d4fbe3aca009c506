import type { ServerFeature } from '../core/feature';
import { defineEditorCallables } from '../reference/editorCallables';
import { placeEditorHooks } from './placePhotos';

export const contentFeature: ServerFeature = {
  callables: [
    ...defineEditorCallables('emergencyContacts'),
    ...defineEditorCallables('events'),
    ...defineEditorCallables('guides'),
    ...defineEditorCallables('places', placeEditorHooks),
  ],
};
