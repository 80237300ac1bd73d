import { createApiClient } from './client.ts';
import { serverUrl } from './server-url';

/** For the routes that need no account. It always tries, even when the server last seemed out of reach. */
export const publicApi = createApiClient({ baseUrl: serverUrl });
