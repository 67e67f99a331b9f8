export function usePendingLinkRetry(): void {}
