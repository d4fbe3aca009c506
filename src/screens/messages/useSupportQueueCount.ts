export function useSupportQueueCount(): number {
  return 0;
}
