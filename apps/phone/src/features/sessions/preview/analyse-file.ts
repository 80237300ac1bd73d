import { analyse } from '@pumpfoil/core/analysis/analyse';
import type { Config } from '@pumpfoil/core/api/config';
import { decodeSessionFile } from '@pumpfoil/core/recording/session-file';

export const analyseFile = (bytes: Uint8Array, thresholds: Config['analysis']) =>
  analyse(decodeSessionFile(bytes), { thresholds });
