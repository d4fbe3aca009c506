import type { ServerFeature } from '../core/feature';

export const postingFeature: ServerFeature = {};
