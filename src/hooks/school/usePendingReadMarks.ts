export function usePendingReadMarks(): void {}
