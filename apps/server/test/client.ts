import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Endpoint } from '@pumpfoil/core/api/endpoint';
import { getSession, uploadSession } from '@pumpfoil/core/api/sessions';
import { callEndpoint, type Input, readAnswer } from '../src/http/client.ts';
import { eventually } from './eventually.ts';

export function fileForm(bytes: Uint8Array, field = 'file') {
  const form = new FormData();
  form.set(field, new Blob([new Uint8Array(bytes)]), 'session.pfs');
  return form;
}

export type Client = ReturnType<typeof createClient>;

/** A refusal rejects with `{status, code, message}`, ready for `assert.rejects`. */
export function createClient(url: string, bearer?: string) {
  const call = <E extends Endpoint>(endpoint: E, input?: Input<E>) => callEndpoint({ url, bearer }, endpoint, input);

  const authorization: Record<string, string> = bearer ? { authorization: `Bearer ${bearer}` } : {};
  const request = (path: string, init: RequestInit = {}) =>
    fetch(url + path, { ...init, headers: { ...authorization, ...init.headers } });

  /** A GET with the path as it is given and the body as it travels, which `fetch` would tidy and unpack. */
  async function wire(path: string, headers = {}) {
    const [response] = await once(get(url, { path, headers: { ...authorization, ...headers } }), 'response');
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  }

  async function upload(bytes: Uint8Array, { restore = false } = {}) {
    const path = restore ? '/sessions?restore=1' : '/sessions';
    return readAnswer(uploadSession, await request(path, { method: 'POST', body: fileForm(bytes) }));
  }

  /** The session, once it is no longer waiting for its analysis. */
  const analysed = (id: string) =>
    eventually(async () => {
      const session = await call(getSession, { params: { id } });
      assert.notEqual(session.status, 'analyzing');
      return session;
    });

  /** Uploads a file and gives its analysed session. */
  const addSession = async (bytes: Uint8Array) => analysed((await upload(bytes)).id);

  return { call, fetch: request, wire, upload, analysed, addSession };
}
