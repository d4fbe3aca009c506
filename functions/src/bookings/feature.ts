import type { ServerFeature } from '../core/feature';

export const bookingsFeature: ServerFeature = {};
