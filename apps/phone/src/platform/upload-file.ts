import { UploadType } from 'expo-file-system';
import { storedFile } from './file-store';
import type { UploadFile } from './file-store-types.ts';

/** In a background session, so that iOS carries on while the app is suspended. */
export const uploadFile: UploadFile = async ({ folder, name, url, headers, signal, onProgress }) => {
  const answer = await storedFile(folder, name).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'application/octet-stream',
    sessionType: 'background',
    headers,
    signal,
    onProgress,
  });
  const answerHeaders = new Headers(answer.headers);
  return { status: answer.status, header: (header) => answerHeaders.get(header), text: answer.body };
};
