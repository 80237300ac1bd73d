/** The server that served the app. */
export const serverUrl: string = window.location.origin;
