import type { CatalogueEntry } from '@pumpfoil/core/api/foils';
import { View } from 'react-native';
import { FoilRow } from '../foil-row';
import { useCatalogue } from '../queries.ts';
import { t } from './strings.ts';

/** As many as fit above a keyboard. */
const MAX_SUGGESTIONS = 3;

/** The catalogue's wings for the name that is being typed. */
export function Suggestions({ name, onPick }: { name: string; onPick(entry: CatalogueEntry): void }) {
  const entries = useCatalogue(name).data?.entries.slice(0, MAX_SUGGESTIONS);
  if (!entries?.length) return null;
  return (
    <View role="group" aria-label={t('suggestions')}>
      {entries.map((entry) => (
        <FoilRow key={entry.id} foil={entry} onPress={() => onPick(entry)} />
      ))}
    </View>
  );
}
