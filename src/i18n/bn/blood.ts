import type { blood as english } from '../en/blood';

export const blood: typeof english = { errors: {} };
