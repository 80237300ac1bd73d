/** Keeps the app's own files for a launch without a connection. On a phone they are installed. */
export function useOfflineCopy(): void {}
