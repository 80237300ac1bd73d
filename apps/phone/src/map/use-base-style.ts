import { useQuery } from '@tanstack/react-query';
import type { StyleSpecification } from 'maplibre-gl';
import { useMemo } from 'react';
import { z } from 'zod';
import { useConfig } from '../features/config/use-config';
import { useTheme } from '../ui/theme';

const styleOutline = z.object({ version: z.literal(8), sources: z.object({}), layers: z.array(z.unknown()) });
const styleSchema = z.custom<StyleSpecification>((style) => styleOutline.safeParse(style).success);

async function fetchStyle(url: string, signal: AbortSignal): Promise<StyleSpecification> {
  const response = await fetch(url, { signal });
  return styleSchema.parse(await response.json());
}

/**
 * The style under our own layers: plain water until the configured style has arrived, if it ever does.
 * A map that is given the URL instead draws nothing at all while it waits.
 */
export function useBaseStyle(): StyleSpecification {
  const { colors, dark } = useTheme();
  const { mapStyleUrl, mapStyleUrlDark } = useConfig();
  const url = dark ? mapStyleUrlDark : mapStyleUrl;
  const { data } = useQuery({
    queryKey: ['map-style', url],
    queryFn: ({ signal }) => (url === null ? null : fetchStyle(url, signal)),
    staleTime: Number.POSITIVE_INFINITY,
  });
  const plain = useMemo<StyleSpecification>(
    () => ({
      version: 8,
      sources: {},
      layers: [{ id: 'water', type: 'background', paint: { 'background-color': colors.water } }],
    }),
    [colors.water],
  );
  return data ?? plain;
}
