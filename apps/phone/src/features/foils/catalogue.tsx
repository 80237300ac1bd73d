import { type CatalogueEntry, MAX_FOIL_NAME_LENGTH } from '@pumpfoil/core/api/foils';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { GUTTER, space } from '../../ui/theme';
import { ModerationButton } from '../moderation/moderation-button';
import { FoilRow } from './foil-row';
import { type FoilTexts, textsOfEntry } from './form/foil-texts.ts';
import { useCatalogue, useFoils } from './queries.ts';
import { t } from './strings.ts';

interface Props {
  text: string;
  onChangeText(text: string): void;
  /** Asks for the form of a new foil, filled in as far as is known. */
  onAdd(texts: FoilTexts): void;
}

export function Catalogue({ text, onChangeText, onAdd }: Props) {
  return (
    <Section title={t('catalogue')}>
      <View style={styles.parts}>
        <TextField
          label={t('search')}
          placeholder={t('searchExample')}
          value={text}
          onChangeText={onChangeText}
          maxLength={MAX_FOIL_NAME_LENGTH}
          inputMode="search"
          autoCorrect={false}
        />
        <Results text={text} onAdd={onAdd} />
        <Text variant="caption" color="muted">
          {t('credit')}
        </Text>
      </View>
    </Section>
  );
}

function Results({ text, onAdd }: Omit<Props, 'onChangeText'>) {
  const { data, error, refetch } = useCatalogue(text);
  if (!data) return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />;
  if (data.entries.length === 0) {
    return (
      <EmptyState title={t('noMatch', { words: data.q })} text={t('noMatchText')}>
        <Button label={t('addByHand')} onPress={() => onAdd({ name: data.q })} />
      </EmptyState>
    );
  }
  return (
    <View>
      {data.entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onPress={() => onAdd(textsOfEntry(entry))} />
      ))}
    </View>
  );
}

function EntryRow({ entry, onPress }: { entry: CatalogueEntry; onPress(): void }) {
  const isOwn = useFoils().data?.some(({ id }) => id === entry.id);
  if (entry.source === 'maker') return <FoilRow foil={entry} onPress={onPress} />;
  return (
    <View style={styles.shared}>
      <View style={styles.sharedRow}>
        <FoilRow foil={entry} trailing={false} onPress={onPress}>
          <Text variant="caption" color="muted">
            {t(isOwn ? 'sharedByYou' : 'sharedByRider')}
          </Text>
        </FoilRow>
      </View>
      {!isOwn && <ModerationButton content={{ kind: 'foil', id: entry.id }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.md },
  shared: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  sharedRow: { flex: 1 },
});
