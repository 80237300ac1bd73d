import type { Endpoint } from '@pumpfoil/core/api/endpoint';
import { fetch } from 'expo/fetch';
import { connectivity } from '../platform/connectivity';
import { shareFile } from '../platform/share-file';
import { ApiError } from './api-error.ts';
import type { ApiClient } from './client.ts';

interface Download {
  endpoint: Endpoint & { download: string };
  /** From `api.prepare`. */
  request: { url: string; headers: Record<string, string> };
  fileName: string;
}

/** Hands the file that a route answers with to the rider: in the share sheet, or in a browser's downloads. */
export async function download(api: ApiClient, { endpoint, request, fileName }: Download): Promise<void> {
  const response = await fetch(request.url, { headers: request.headers }).catch(() => {
    throw new ApiError(connectivity.isOnline() ? 'unreachable' : 'offline');
  });
  if (!response.ok) {
    const header = (name: string) => response.headers.get(name);
    api.settle(endpoint, { status: response.status, header, text: await response.text() });
  }
  await shareFile({ name: fileName, mimeType: endpoint.download, content: response });
}
