import type { ServerFeature } from '../core/feature';

export const suspensionFeature: ServerFeature = {};
