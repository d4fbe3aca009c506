import type { ServerFeature } from '../core/feature';

export const accountsFeature: ServerFeature = {};
