import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { common } from '../../i18n/strings.ts';
import { Button } from '../../ui/button';
import { FormFailure } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { useAccount } from '../auth/account';
import { rulesQuery, useAcceptRules } from './queries.ts';
import { RuleList } from './rules/rule-list';
import { t } from './rules/strings.ts';

type Answer = (accepted: boolean) => void;

const RulesContext = createContext(async () => false);

/** `if (await ensureRules())` goes before a post, a share or a new spot. It asks once per account, in a sheet. */
export const useRulesGate = (): (() => Promise<boolean>) => use(RulesContext);

export function RulesProvider({ children }: { children: ReactNode }) {
  const { api, queryClient } = useAccount();
  const [open, setOpen] = useState<{ answer: Answer }>();

  const ensureRules = useCallback(async () => {
    const query = rulesQuery(api);
    if (queryClient.getQueryData(query.queryKey)?.acceptedAt) return true;
    // The rider may have accepted on another device. If the server cannot say, accepting will show why.
    const rules = await queryClient.fetchQuery({ ...query, staleTime: 0, retry: false }).catch(() => undefined);
    return Boolean(rules?.acceptedAt) || new Promise<boolean>((answer) => setOpen({ answer }));
  }, [api, queryClient]);

  function close(accepted: boolean) {
    open?.answer(accepted);
    setOpen(undefined);
  }

  return (
    <RulesContext value={ensureRules}>
      {children}
      {open && <RulesSheet answer={close} />}
    </RulesContext>
  );
}

function RulesSheet({ answer }: { answer: Answer }) {
  const acceptance = useAcceptRules();
  return (
    <Sheet
      visible
      title={t('title')}
      onClose={() => answer(false)}
      footer={
        <>
          <FormFailure form={{ failure: acceptance.error }} />
          <Button
            variant="primary"
            label={t('accept')}
            busy={acceptance.isPending}
            onPress={() => acceptance.mutate(undefined, { onSuccess: () => answer(true) })}
          />
          <Button variant="plain" label={common('cancel')} onPress={() => answer(false)} />
        </>
      }
    >
      <RuleList />
    </Sheet>
  );
}
