import type { Endpoint } from '@pumpfoil/core/api/endpoint';
import { callEndpoint, type Input, type Output } from '../http/client.ts';
import { HttpError } from '../http/errors.ts';
import { OperatorError } from '../operator-error.ts';
import { readSecret } from '../secrets.ts';
import type { Settings } from '../settings.ts';
import { readAddress } from './server-address.ts';

/** Staff commands go through the running server, since only one process can hold the embedded database. */
export async function callAsStaff<E extends Endpoint & { staff: true }>(
  settings: Settings,
  endpoint: E,
  input?: Input<E>,
): Promise<Output<E>> {
  const url = readAddress(settings.dataDir) ?? (settings.databaseUrl && settings.publicUrl);
  const advice = 'Start one with `pumpfoil serve`, or name its data folder with --data.';
  if (!url) throw new OperatorError(`no server is running on ${settings.dataDir}. ${advice}`);
  return callEndpoint({ url, bearer: readSecret(settings, 'staffSecret') }, endpoint, input).catch((error: unknown) => {
    throw new OperatorError(error instanceof HttpError ? error.message : `no server answers at ${url}. ${advice}`);
  });
}
