import type { ServerFeature } from '../core/feature';

export const messagesFeature: ServerFeature = {};
