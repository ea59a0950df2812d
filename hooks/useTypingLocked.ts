export function useTypingLocked(): boolean {
  return false;
}
