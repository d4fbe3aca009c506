export function useTicketQueueCount(): number {
  return 0;
}
