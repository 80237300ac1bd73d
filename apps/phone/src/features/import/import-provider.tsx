import type { FileSource } from '@pumpfoil/core/import/source';
import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { errorText } from '../../i18n/errors.ts';
import { pickFiles } from '../../platform/pick-files';
import { useToast } from '../../ui/toast';
import { type Account, useAccount } from '../auth/account';
import { listCopyQuery } from '../sessions/session-cache';
import { syncOf } from '../sync/account-sync';
import { demoSource } from './demo-source.ts';
import { type ImportProgress, type ImportReport, importFiles } from './import-files.ts';
import { ImportSheet } from './import-sheet';
import { KnownSessions } from './known-sessions.ts';
import { t } from './strings.ts';

type Origin = 'files' | 'demo';

const ImportContext = createContext<{ busy?: Origin; start(origin: Origin): void }>({ start() {} });

/** The two ways to a session without a watch. Each ends on Session Detail or on the import's report. */
export const useImport = () => use(ImportContext);

/** An import that is over by then needs no sheet. */
const SHEET_DELAY_MS = 400;
const PROGRESS_EVERY_MS = 150;

function knownSessionsOf(account: Account) {
  const { files, deleting } = syncOf(account).queue.getState();
  return new KnownSessions(account.api, {
    deleting,
    onPhone: files.map((file) => file.facts),
    lastSeenOnServer: account.queryClient.getQueryData(listCopyQuery(account).queryKey) ?? [],
  });
}

/** Runs imports above the screens: the button that starts one may be gone as soon as the first session is in. */
export function ImportProvider({ children }: { children: ReactNode }) {
  const account = useAccount();
  const navigation = useNavigation();
  const toast = useToast();
  const [busy, setBusy] = useState<Origin>();
  const [shown, setShown] = useState<ImportProgress | ImportReport>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function open(id: string) {
    setShown(undefined);
    navigation.navigate('SessionDetail', { id });
  }

  function conclude(report: ImportReport) {
    const [only] = report.lines;
    const isSingle = report.end === 'finished' && report.lines.length === 1;
    if (!isSingle || only.kind === 'refused' || only.notices.length > 0) return setShown(report);
    if (only.kind === 'known' && !only.facts.simulated) toast({ text: t('alreadyThere') });
    open(only.facts.id);
  }

  async function run(origin: Origin, sources: FileSource[]) {
    if (running.current || sources.length === 0) return;
    running.current = new AbortController();
    setBusy(origin);
    let showAt = origin === 'files' ? Date.now() + SHEET_DELAY_MS : Number.POSITIVE_INFINITY;
    const report = await importFiles(sources, {
      accountId: account.id,
      queue: syncOf(account).queue,
      known: knownSessionsOf(account),
      signal: running.current.signal,
      onProgress(progress) {
        if (Date.now() < showAt) return;
        showAt = Date.now() + PROGRESS_EVERY_MS;
        setShown(progress);
      },
    });
    running.current = undefined;
    setBusy(undefined);
    conclude(report);
  }

  async function start(origin: Origin) {
    try {
      if (origin === 'demo') return await run(origin, [demoSource(account.id, account.rider().createdAt)]);
      const picked = await pickFiles();
      await run(origin, picked);
      for (const file of picked) file.close();
    } catch (error) {
      toast({ text: errorText(error) });
    }
  }

  return (
    <ImportContext value={{ busy, start }}>
      {children}
      <ImportSheet
        shown={shown}
        onCancel={() => running.current?.abort()}
        onClose={() => setShown(undefined)}
        onOpen={open}
      />
    </ImportContext>
  );
}
