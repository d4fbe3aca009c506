import type { ServerFeature } from '../core/feature';

export const photosFeature: ServerFeature = {};
