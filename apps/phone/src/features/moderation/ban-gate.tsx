import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { ApiError } from '../../api/api-error.ts';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useRules } from './queries.ts';
import { Contact } from './rules/contact';
import { t } from './strings.ts';

/** In place of any screen of the community, tells a banned rider why it is closed and whom to ask. */
export function BanGate({ children }: { children: ReactNode }) {
  const { error } = useRules();
  if (!(error instanceof ApiError && error.code === 'banned')) return children;
  return (
    <Screen>
      <EmptyState icon={Ban} title={t('banned')} text={t('bannedText')} />
      <Contact />
    </Screen>
  );
}
