import type { Foil } from '@pumpfoil/core/api/foils';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { useFoils } from './queries.ts';
import { t } from './strings.ts';

/** Shows a screen about one of the rider's foils, or why it cannot. */
export function OwnFoil({ id, children }: { id: string; children(foil: Foil): ReactNode }) {
  const { data: foils, error, isFetching, refetch } = useFoils();
  const foil = foils?.find((own) => own.id === id);
  if (foil) return children(foil);
  if (error) {
    return (
      <Screen>
        <ErrorState error={error} onRetry={() => void refetch()} />
      </Screen>
    );
  }
  return <Screen>{foils && !isFetching ? <EmptyState title={t('gone')} /> : <LoadingState />}</Screen>;
}
