export function LocalNotifications() {
  return null;
}
