/** A build setting, which app.config.ts insists on. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');
