import type { ServerFeature } from '../core/feature';

export const notificationsFeature: ServerFeature = {};
