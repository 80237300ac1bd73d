import { MAX_SPOT_NAME_LENGTH } from '@pumpfoil/core/api/spots';
import type { ComponentProps } from 'react';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { TextField } from '../../ui/text-field';
import { t } from './strings.ts';
import type { SpotSearch } from './use-spot-search.ts';

type FieldProps = { search: SpotSearch } & Pick<ComponentProps<typeof TextField>, 'onFocus' | 'onBlur'>;

export function SearchField({ search, ...events }: FieldProps) {
  return (
    <TextField
      label={t('search')}
      value={search.text}
      onChangeText={search.setText}
      maxLength={MAX_SPOT_NAME_LENGTH}
      inputMode="search"
      autoCorrect={false}
      {...events}
    />
  );
}

/** Why a search shows no spot. */
export function NoSpots({ search: { query, q } }: { search: SpotSearch }) {
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  if (!query.data) return <LoadingState />;
  if (q) return <EmptyState title={t('noMatch', { words: q })} text={t('noMatchText')} />;
  return <EmptyState title={t('noSpots')} text={t('noSpotsText')} />;
}
