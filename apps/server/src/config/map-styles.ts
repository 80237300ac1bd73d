import { type Config, DEFAULT_CONFIG } from '@pumpfoil/core/api/config';
import type { Settings } from '../settings.ts';

/** An operator's own style, or "off", also holds in the dark: the default's host is then never asked. */
export function mapStyles({ mapStyleUrl, mapStyleUrlDark }: Settings): Pick<Config, 'mapStyleUrl' | 'mapStyleUrlDark'> {
  if (mapStyleUrl === undefined) {
    return {
      mapStyleUrl: DEFAULT_CONFIG.mapStyleUrl,
      mapStyleUrlDark: mapStyleUrlDark ?? DEFAULT_CONFIG.mapStyleUrlDark,
    };
  }
  return { mapStyleUrl, mapStyleUrlDark: mapStyleUrl && (mapStyleUrlDark ?? mapStyleUrl) };
}
