import { createSignInLink } from '@pumpfoil/core/api/staff';
import { type Flags, readSettings } from '../settings.ts';
import { callAsStaff } from '../staff/call-as-staff.ts';

export async function printLink(handle: string, flags: Flags): Promise<void> {
  const { url } = await callAsStaff(readSettings(flags), createSignInLink, { body: { handle } });
  console.log(url);
}
