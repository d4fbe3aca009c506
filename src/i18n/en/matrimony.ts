export const matrimony = { errors: {} };
