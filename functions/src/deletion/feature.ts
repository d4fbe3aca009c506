import type { ServerFeature } from '../core/feature';

export const deletionFeature: ServerFeature = {};
