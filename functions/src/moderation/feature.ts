import type { ServerFeature } from '../core/feature';

export const moderationFeature: ServerFeature = {};
