export function useCommunityUpdates(): void {}
