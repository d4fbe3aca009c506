import type { ServerFeature } from '../core/feature';

export const contentFeature: ServerFeature = {};
