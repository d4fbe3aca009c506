import type { ServerFeature } from '../core/feature';

export const schedulesFeature: ServerFeature = {};
