export function useInboxUpdates(): void {}
