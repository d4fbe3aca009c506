import type { matrimony as english } from '../en/matrimony';

export const matrimony: typeof english = { errors: {} };
