import { type Config, configSchema, DEFAULT_CONFIG, getConfig } from '@pumpfoil/core/api/config';
import { useQuery } from '@tanstack/react-query';
import { publicApi } from '../../api/public-api';
import { deviceStorage } from '../../platform/storage';

const FRESH_MS = 10 * 60_000;
const lastHeard = deviceStorage.item('config', configSchema);

async function fetchConfig(): Promise<Config> {
  const config = await publicApi.call(getConfig);
  lastHeard.set(config);
  return config;
}

/** The server's flags and limits: as it gives them now, else as it last did, else the bundled defaults. */
export function useConfig(): Config {
  const { data } = useQuery({ queryKey: ['config'], queryFn: fetchConfig, staleTime: FRESH_MS });
  return data ?? lastHeard.get() ?? DEFAULT_CONFIG;
}
