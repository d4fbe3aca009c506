import type { ServerFeature } from '../core/feature';

export const matrimonyFeature: ServerFeature = {};
