export function useModerationCount(): number {
  return 0;
}
