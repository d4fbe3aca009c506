export const blood = { errors: {} };
