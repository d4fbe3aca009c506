export const schedules = { errors: {} };
