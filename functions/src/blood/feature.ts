import type { ServerFeature } from '../core/feature';

export const bloodFeature: ServerFeature = {};
