import { openFileStore } from './file-store';
import type { UploadFile } from './file-store-types.ts';

/** With XMLHttpRequest, since fetch reports no upload progress. */
export const uploadFile: UploadFile = async ({ folder, name, url, headers, signal, onProgress }) => {
  const bytes = await openFileStore(folder).read(name);
  if (!bytes) throw new Error(`${name} is gone.`);
  signal.throwIfAborted();
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);

  const request = new XMLHttpRequest();
  request.open('POST', url);
  for (const [header, value] of Object.entries(headers)) request.setRequestHeader(header, value);
  request.upload.onprogress = onProgress;
  signal.addEventListener('abort', () => request.abort());
  await new Promise((resolve) => {
    request.onloadend = resolve;
    request.send(form);
  });
  if (request.status === 0) throw new Error('The upload got no answer.');
  return { status: request.status, header: (header) => request.getResponseHeader(header), text: request.responseText };
};
