export function BookingReminders() {
  return null;
}
