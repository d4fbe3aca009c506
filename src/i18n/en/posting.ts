export const posting = { errors: {} };
